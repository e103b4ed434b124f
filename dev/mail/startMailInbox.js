import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;
const CLOSE_TIMEOUT_MS = 100;

/**
 * Starts an SMTP server that delivers nothing and calls `onMail({to, code})` for each recipient.
 * `code` is null for a mail without a sign-in code. Port 0 selects a free port.
 */
export async function startMailInbox({host = '127.0.0.1', port = 0, onMail}) {
  async function readMail(stream, envelope) {
    const {text = ''} = await simpleParser(stream);
    const code = text.match(SIGN_IN_CODE_PATTERN)?.[0] ?? null;
    envelope.rcptTo.forEach(({address}) => onMail({to: address, code}));
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData: (stream, {envelope}, callback) => readMail(stream, envelope).then(callback, callback),
  });
  // A client that resets its connection is harmless, and `once` below reports a failure to bind.
  smtpServer.on('error', () => {});

  const tcpServer = smtpServer.listen(port, host);
  await once(tcpServer, 'listening');

  return {
    port: tcpServer.address().port,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
