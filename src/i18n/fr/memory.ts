import type { Catalogue } from '../catalogue';

export const memory: Catalogue['memory'] = {};
