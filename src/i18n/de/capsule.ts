import type { Catalogue } from '../catalogue';

export const capsule: Catalogue['capsule'] = {};
