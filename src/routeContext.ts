/** The routes in app/. Metro resolves this call at build time, for both entry points. */
export const routeContext = require.context("../app", true, /\.tsx$/);
