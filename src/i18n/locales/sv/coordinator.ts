import type { coordinator as english } from '../en/coordinator';

export const coordinator: typeof english = {};
