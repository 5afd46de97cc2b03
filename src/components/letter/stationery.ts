import * as airmail from './art/airmail';
import * as blossom from './art/blossom';
import * as confetti from './art/confetti';
import * as garden from './art/garden';
import * as heirloom from './art/heirloom';
import * as midnight from './art/midnight';
import * as seaside from './art/seaside';
import type { Ornament } from './art/shapes';
import * as trail from './art/trail';
import { BOOK, type Hand, PEN, TYPEWRITER } from './hands';

export interface Stationery {
  /** Six-digit colours, so that an alpha can be appended. */
  paper: string;
  ink: string;
  hand: Hand;
  art: { head: Ornament; foot: Ornament };
}

/** The ids are stored in letters that are read years later: add to them, never rename one. */
export const STATIONERY = {
  heirloom: { paper: '#FCF7EC', ink: '#33291F', hand: BOOK, art: heirloom },
  garden: { paper: '#F5F8F0', ink: '#26352A', hand: BOOK, art: garden },
  airmail: { paper: airmail.PAPER, ink: '#1F2E4A', hand: TYPEWRITER, art: airmail },
  midnight: { paper: '#1C2447', ink: '#F5EEDC', hand: BOOK, art: midnight },
  seaside: { paper: '#EEF6F7', ink: '#1E3D52', hand: PEN, art: seaside },
  blossom: { paper: '#FEF5F3', ink: '#46282E', hand: BOOK, art: blossom },
  confetti: { paper: '#FFFCF5', ink: '#352E45', hand: PEN, art: confetti },
  trail: { paper: '#EFE3C9', ink: '#382B1B', hand: TYPEWRITER, art: trail },
} satisfies Record<string, Stationery>;

export type StationeryId = keyof typeof STATIONERY;
export const STATIONERY_IDS = Object.keys(STATIONERY) as StationeryId[];

/** A letter from a newer app may name paper that this one lacks; it is shown on the first. */
export function knownStationeryId(id: string): StationeryId {
  return STATIONERY_IDS.find((known) => known === id) ?? 'heirloom';
}

export function stationeryOf(id: string): Stationery {
  return STATIONERY[knownStationeryId(id)];
}
