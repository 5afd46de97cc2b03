import assert from 'node:assert/strict';

import sharp from 'sharp';

async function smallPixels(path: string) {
  const flat = await sharp(path).flatten({ background: '#808080' }).png().toBuffer();
  const trimmed = await sharp(flat).trim({ threshold: 40 }).png().toBuffer();
  return sharp(trimmed).resize(16, 16, { fit: 'fill' }).removeAlpha().raw().toBuffer();
}

/** Fails unless a generated picture is one of assets/icons, at any size and with any margin. */
export async function assertShows(generatedPath: string, icon: string) {
  const [generated, ours] = await Promise.all(
    [generatedPath, `assets/icons/${icon}.png`].map(smallPixels),
  );
  const difference = ours.reduce((sum, value, at) => sum + Math.abs(value - generated[at]), 0);
  assert.ok(difference / ours.length < 8, `${generatedPath} is not our ${icon}`);
}
