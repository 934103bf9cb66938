/** A module of its own because `require.context` exists only in Metro; Jest substitutes it. */
export const routeContext = require.context('./app');
