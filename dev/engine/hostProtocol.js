// A message in either direction is one line of URL-encoded fields, then `payloadSize` bytes.
// Every message has a `name` and an `objectId`. A command with a `requestId` gets one `reply`.
import querystring from 'node:querystring';

const NO_PAYLOAD = Buffer.alloc(0);

/** An undefined field is left out. */
export function encodeMessage(fields, payload = NO_PAYLOAD) {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  const line = querystring.stringify({...Object.fromEntries(entries), payloadSize: payload.length});
  return Buffer.concat([Buffer.from(`${line}\n`), payload]);
}

/** Returns a function that takes stream chunks and calls `onMessage(fields, payload)`. */
export function createMessageParser(onMessage) {
  let buffer = NO_PAYLOAD;

  return chunk => {
    buffer = Buffer.concat([buffer, chunk]);
    for (let lineEnd = buffer.indexOf('\n'); lineEnd >= 0; lineEnd = buffer.indexOf('\n')) {
      const {payloadSize, ...fields} = querystring.parse(buffer.toString('utf8', 0, lineEnd));
      const messageEnd = lineEnd + 1 + Number(payloadSize);
      if (Number.isNaN(messageEnd)) {
        throw new Error(
          `The host wrote a line without payloadSize: ${buffer.subarray(0, lineEnd)}`,
        );
      }
      if (messageEnd > buffer.length) {
        return;
      }
      const payload = buffer.subarray(lineEnd + 1, messageEnd);
      buffer = buffer.subarray(messageEnd);
      onMessage(fields, payload);
    }
  };
}

/** Fields arrive as strings. */
export function parseNumbers(fields) {
  return Object.fromEntries(Object.entries(fields).map(([key, text]) => [key, Number(text)]));
}

export function parseBoolean(text) {
  return text === 'true';
}
