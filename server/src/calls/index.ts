import type { Area } from '../area';

export const callsArea: Area = {};
