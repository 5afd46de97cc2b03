import { LIMITS } from '@/domain/limits';

import type { Area, Cut, Size } from './picture';

/** Longer than any phone's screen, so only panoramas and scrolling screenshots pass it. */
const PANORAMA_RATIO = 2.4;
const PANORAMA_TILE_RATIO = 1.5;
const PREVIEW_QUALITY = 0.82;
const THUMBNAIL_QUALITY = 0.78;

function fitted(area: Area, edge: number, quality: number): Cut {
  const scale = Math.min(1, edge / Math.max(area.width, area.height));
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  return { area, width: scaled(area.width), height: scaled(area.height), quality };
}

export function wholeCut({ width, height }: Size, edge: number, quality: number): Cut {
  return fitted({ x: 0, y: 0, width, height }, edge, quality);
}

/** A panorama shrunk whole would be a few blurred rows once it fills a tile, so its middle is used. */
export function tileCut(size: Size, edge: number, quality: number): Cut {
  const short = Math.min(size.width, size.height);
  const isPanorama = Math.max(size.width, size.height) > short * PANORAMA_RATIO;
  const longest = isPanorama ? Math.round(short * PANORAMA_TILE_RATIO) : Infinity;
  const [width, height] = [Math.min(size.width, longest), Math.min(size.height, longest)];
  const [x, y] = [Math.floor((size.width - width) / 2), Math.floor((size.height - height) / 2)];
  return fitted({ x, y, width, height }, edge, quality);
}

export function previewCut(size: Size): Cut {
  return wholeCut(size, LIMITS.previewEdge, PREVIEW_QUALITY);
}

export function thumbnailCut(size: Size): Cut {
  return tileCut(size, LIMITS.thumbnailEdge, THUMBNAIL_QUALITY);
}

/** The smallest share of its full size at which a picture still has enough pixels for every cut. */
export function neededScale(cuts: Cut[]): number {
  return Math.max(...cuts.map((cut) => cut.width / cut.area.width));
}
