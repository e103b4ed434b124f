/** A refused setting or start. `code` is the reason that `getSettingErrorText` explains. */
export class BroadcastError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'BroadcastError';
    this.code = code;
  }
}
