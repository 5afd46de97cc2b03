import type { en } from './en';

/** A sentence that depends on `count`. */
export interface Plural {
  one: string;
  other: string;
}

/** English sets the shape, so a key that another language lacks does not compile. */
export type Catalogue = typeof en;

type KeysOf<Node> = {
  [Name in keyof Node & string]: Node[Name] extends string | Plural
    ? Name
    : `${Name}.${KeysOf<Node[Name]>}`;
}[keyof Node & string];

export type MessageKey = KeysOf<Catalogue>;
