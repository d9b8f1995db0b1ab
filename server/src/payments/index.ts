import type { Area } from '../area';

export const paymentsArea: Area = {};
