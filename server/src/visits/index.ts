import type { Area } from '../area';

export const visitsArea: Area = {};
