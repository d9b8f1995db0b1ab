export const dropIn = {};
