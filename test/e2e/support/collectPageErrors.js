/** Chromium logs each refused or failed request itself, also one that the app handles. */
function isServerRequestLog(message, serverUrl) {
  const {host} = new URL(serverUrl);
  return (
    message.location().url.startsWith(serverUrl) ||
    message.text().startsWith(`WebSocket connection to 'ws://${host}/`)
  );
}

/** Appends the uncaught exceptions and console errors of `page` to `errors`. */
export function collectPageErrors(page, serverUrl, errors) {
  page.on('pageerror', error => errors.push(error.stack || error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !isServerRequestLog(message, serverUrl)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}
