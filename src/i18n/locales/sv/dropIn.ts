import type { dropIn as english } from '../en/dropIn';

export const dropIn: typeof english = {};
