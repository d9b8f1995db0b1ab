import type { Area } from '../area';

export const dropInArea: Area = {};
