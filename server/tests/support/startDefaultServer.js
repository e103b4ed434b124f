const {startServer} = require('../../src/startServer');
const {defaultServer} = require('./callApi');
const {registerHooks} = require('./registerHooks');

registerHooks(async () => {
  const {port, stopServer} = await startServer();
  defaultServer.url = `http://127.0.0.1:${port}`;
  return stopServer;
});
