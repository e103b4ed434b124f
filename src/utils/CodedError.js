/** An expected failure. src/messages maps `code` to the text that the user sees. */
export class CodedError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'CodedError';
    this.code = code;
  }
}
