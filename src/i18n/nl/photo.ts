import type { Catalogue } from '../catalogue';

export const photo: Catalogue['photo'] = {};
