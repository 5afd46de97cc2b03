import type { CapsuleState } from '@/domain/model';

import type { LooseInput } from '../support/caller';
import { byId } from '../support/steps';
import type { Who, World } from './world';

/**
 * 'ok', a refusal's code, or what `shown` makes of the answer. The narrowest group wins. Whoever is
 * not named gets `not_found`, or `signed_out`.
 */
type Outcomes = Partial<Record<Who | 'owners' | 'members' | 'signedIn' | 'anyone', string>>;

export interface Access extends Partial<Record<CapsuleState | 'always', Outcomes>> {
  of?: string;
  input?(world: World, who: Who): LooseInput;
  shown?(answer: any, world: World): string;
}

export const theCapsule = (world: World) => byId(world.id);
export const countItems = ({ items }: { items: unknown[] }) => String(items.length);
export const OWNERS_ONLY = { owners: 'ok', members: 'owners_only' };
