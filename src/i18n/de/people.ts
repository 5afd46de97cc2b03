import type { Catalogue } from '../catalogue';

export const people: Catalogue['people'] = {};
