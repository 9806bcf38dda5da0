export const keeper = {};
