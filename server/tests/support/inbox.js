const {once} = require('node:events');
const {text: readText} = require('node:stream/consumers');
const {SMTPServer} = require('smtp-server');

/** A test may set `beforeAccept` to an async function that delays or refuses each mail. */
const inbox = {mails: [], beforeAccept: null};

async function receiveMail(stream, {mailFrom, rcptTo}) {
  const [, code] = (await readText(stream)).match(/code is (\d+)/);
  await inbox.beforeAccept?.();
  inbox.mails.push({from: mailFrom.address, to: rcptTo[0].address, code});
}

const smtpServer = new SMTPServer({
  authOptional: true,
  hideSTARTTLS: true,
  disableReverseLookup: true,
  onData: (stream, {envelope}, callback) => receiveMail(stream, envelope).then(callback, callback),
});

/** Resolves to the port. */
async function startInbox() {
  const tcpServer = smtpServer.listen(0, '127.0.0.1').unref();
  await once(tcpServer, 'listening');
  return tcpServer.address().port;
}

function stopInbox() {
  return new Promise(resolve => smtpServer.close(resolve));
}

function resetInbox() {
  inbox.mails = [];
  inbox.beforeAccept = null;
}

module.exports = {inbox, startInbox, stopInbox, resetInbox};
