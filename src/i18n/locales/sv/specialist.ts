import type { specialist as english } from '../en/specialist';

export const specialist: typeof english = {};
