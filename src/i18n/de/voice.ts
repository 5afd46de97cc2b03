import type { Catalogue } from '../catalogue';

export const voice: Catalogue['voice'] = {};
