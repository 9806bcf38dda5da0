export const testLogin = {
  email: 'claire@example.com',
  password: 'dayward-dev',
  name: 'Claire Martin',
};
