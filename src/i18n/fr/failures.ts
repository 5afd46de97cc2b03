import type { Catalogue } from '../catalogue';

export const failures: Catalogue['failures'] = {};
