import type { Area } from '../area';

export const bookingArea: Area = {};
