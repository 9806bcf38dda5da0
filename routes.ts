/** Every file in app/, as the bundler lists them. */
export const routes = require.context('./app');
