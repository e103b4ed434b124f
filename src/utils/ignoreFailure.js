/** A rejection handler for work that the app can do without. Each use says why. */
export function ignoreFailure() {}
