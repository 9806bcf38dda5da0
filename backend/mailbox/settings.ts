export const mailboxSettings = {};
