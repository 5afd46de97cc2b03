import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|wasm)$/;
// The highest quality takes thirty times as long, on every build, for a tenth less.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

/** Writes a .br and a .gz beside each file, so that the server compresses nothing itself. */
export async function precompress(directory) {
  const names = await readdir(directory, { recursive: true });
  const paths = names
    .filter((name) => COMPRESSIBLE.test(name))
    .map((name) => join(directory, name));
  await Promise.all(
    paths.map(async (path) => {
      const content = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content, BROTLI));
      await writeFile(`${path}.gz`, await promisify(gzip)(content));
    }),
  );
}
