import type { Catalogue } from '../catalogue';

export const notices: Catalogue['notices'] = {};
