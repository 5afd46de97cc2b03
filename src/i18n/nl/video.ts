import type { Catalogue } from '../catalogue';

export const video: Catalogue['video'] = {};
