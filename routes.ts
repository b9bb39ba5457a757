/** Metro lists the route files when it builds the bundle. */
export const routes = require.context('./app');
