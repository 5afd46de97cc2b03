import { crc32 } from 'node:zlib';

import sharp from 'sharp';

/** Put in every kind of metadata, so that a test can look for it in what comes out. */
export const SECRET_PLACE = 'Secret Cove 43.4674N';

const COLOURS = {
  red: [220, 30, 30],
  green: [30, 200, 30],
  blue: [30, 30, 220],
  yellow: [230, 220, 30],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/** The quarters of `quarters()`, in reading order. */
export const UPRIGHT = ['red', 'green', 'blue', 'yellow'];

/** A picture whose four coloured quarters show which way up it is. `grain` makes each one differ. */
export function quarters({ width = 96, height = 64, grain = 1 } = {}) {
  const pixels = Buffer.alloc(width * height * 3);
  const colours = Object.values(COLOURS);
  let noise = grain;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const colour = colours[(x < width / 2 ? 0 : 1) + (y < height / 2 ? 0 : 2)]!;
      noise = (Math.imul(noise, 1103515245) + 12345) >>> 0;
      for (let channel = 0; channel < 3; channel++) {
        pixels[(y * width + x) * 3 + channel] = colour[channel]! + (noise >>> 27) - 16;
      }
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** The nearest named colour at the middle of each quarter, as a viewer shows the file. */
export async function quarterColours(file: Uint8Array) {
  const { data, info } = await sharp(file)
    .autoOrient()
    .resize(6, 6, { fit: 'fill' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return [7, 10, 25, 28].map((pixel) => {
    const distance = ([, colour]: [string, number[]]) =>
      Math.hypot(...colour.map((value, channel) => value - data[pixel * info.channels + channel]!));
    return Object.entries(COLOURS).sort((a, b) => distance(a) - distance(b))[0]![0];
  });
}

/** How a camera stores an upright scene under each Exif orientation. */
const STORED = [
  (image: sharp.Sharp) => image,
  (image: sharp.Sharp) => image.flop(),
  (image: sharp.Sharp) => image.rotate(180),
  (image: sharp.Sharp) => image.flip(),
  (image: sharp.Sharp) => image.flop().rotate(270),
  (image: sharp.Sharp) => image.rotate(270),
  (image: sharp.Sharp) => image.flop().rotate(90),
  (image: sharp.Sharp) => image.rotate(90),
];

export const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

/** A file as a phone writes it, with a date, a position and a place name in Exif and XMP. */
export function cameraPhoto({
  format = 'jpeg' as 'jpeg' | 'png' | 'webp' | 'avif' | 'tiff',
  orientation = 1,
  takenAt = '2021:07:04 23:30:00',
  options = {} as object,
  image = quarters(),
} = {}) {
  return STORED[orientation - 1]!(image)
    .withMetadata({ orientation })
    .withIccProfile('p3')
    .withExifMerge({
      IFD0: { Make: 'Test camera', ImageDescription: SECRET_PLACE },
      IFD2: { DateTimeOriginal: takenAt },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 28/1 2/1' },
    })
    .withXmp(xmpPacket(`photoshop:City="${SECRET_PLACE}"`))
    .toFormat(format, options)
    .toBuffer();
}

export function xmpPacket(attributes: string) {
  return (
    '<x:xmpmeta xmlns:x="adobe:ns:meta/">' +
    '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">' +
    `<rdf:Description xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" ${attributes}/>` +
    '</rdf:RDF></x:xmpmeta>'
  );
}

function uint32(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

export function jpegSegment(marker: number, body: Buffer | string) {
  const bytes = Buffer.from(body);
  return Buffer.concat([Buffer.of(0xff, marker), uint32(bytes.length + 2).subarray(2), bytes]);
}

export function pngChunk(type: string, body: Buffer | string) {
  const typed = Buffer.concat([Buffer.from(type), Buffer.from(body)]);
  return Buffer.concat([uint32(typed.length - 4), typed, uint32(crc32(typed))]);
}

export function insertAt(file: Buffer, offset: number, ...pieces: Buffer[]) {
  return Buffer.concat([file.subarray(0, offset), ...pieces, file.subarray(offset)]);
}

/** The start of an MP4, as a motion photo carries after its picture. */
export const CLIP = Buffer.from(
  `\0\0\0\x10ftypmp42\0\0\0\0\xff\xd9\xa9xyz${SECRET_PLACE}\xff\xd9`,
  'latin1',
);

/** A small PNG whose header claims any size. */
export async function pngClaiming(width: number, height: number) {
  const file = await quarters().png().toBuffer();
  const header = Buffer.concat([uint32(width), uint32(height), file.subarray(24, 29)]);
  return Buffer.concat([file.subarray(0, 8), pngChunk('IHDR', header), file.subarray(33)]);
}
