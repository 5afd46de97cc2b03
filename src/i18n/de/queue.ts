import type { Catalogue } from '../catalogue';

export const queue: Catalogue['queue'] = {};
