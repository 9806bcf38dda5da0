export const accounts = {
  errors: {
    secretLost: "Dayward no longer has this account's credentials. Reconnect it.",
  },
};
