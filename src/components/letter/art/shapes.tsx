import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

/** Ornaments are drawn this wide and scaled to the page. */
export const ART_WIDTH = 360;

/** A drawing across the top or the bottom of a page. */
export interface Ornament {
  height: number;
  drawing: ReactNode;
}

export type Spot = readonly [x: number, y: number, size: number];

export function steps(count: number): number[] {
  return Array.from({ length: count }, (_, step) => step);
}

/** A point in the unit square: evenly spread, never in rows, and the same for every reader. */
export function scatter(place: number): [x: number, y: number] {
  return [(0.5 + place * 0.754878) % 1, (0.5 + place * 0.56984) % 1];
}

/** Many dots as one path, which keeps a grid of letter tiles light. */
export function Dots({ at, color }: { at: readonly Spot[]; color: string }): ReactNode {
  const circles = at.map(
    ([x, y, r]) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`,
  );
  return <Path d={circles.join('')} fill={color} />;
}

export function Sparkles({ at, color }: { at: readonly Spot[]; color: string }): ReactNode {
  const stars = at.map(([x, y, r]) => {
    const bend = `Q${x} ${y}`;
    return `M${x} ${y - r}${bend} ${x + r} ${y}${bend} ${x} ${y + r}${bend} ${x - r} ${y}${bend} ${x} ${y - r}`;
  });
  return <Path d={stars.join('')} fill={color} />;
}

export type Leaf = readonly [x: number, y: number, length: number, degrees: number];

/** Leaves or petals that grow from a point; `fullness` is width over length. */
export function Leaves({
  at,
  color,
  fullness = 0.3,
}: {
  at: readonly Leaf[];
  color: string;
  fullness?: number;
}): ReactNode {
  const outlines = at.map(([x, y, length, degrees]) => {
    const cos = Math.cos((degrees * Math.PI) / 180) * length;
    const sin = Math.sin((degrees * Math.PI) / 180) * length;
    const point = (along: number, across: number): string =>
      `${(x + along * cos - across * sin).toFixed(1)} ${(y + along * sin + across * cos).toFixed(1)}`;
    const out = `C${point(0.25, fullness)} ${point(0.8, fullness)} ${point(1, 0)}`;
    const back = `C${point(0.8, -fullness)} ${point(0.25, -fullness)} ${point(0, 0)}`;
    return `M${x} ${y}${out}${back}`;
  });
  return <Path d={outlines.join('')} fill={color} />;
}

export function Stroke({
  d,
  color,
  width = 1,
}: {
  d: string;
  color: string;
  width?: number;
}): ReactNode {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
