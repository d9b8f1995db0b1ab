export const specialist = {};
