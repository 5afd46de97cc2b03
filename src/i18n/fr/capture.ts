import type { Catalogue } from '../catalogue';

export const capture: Catalogue['capture'] = {};
