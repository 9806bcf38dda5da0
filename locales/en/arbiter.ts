export const arbiter = {};
