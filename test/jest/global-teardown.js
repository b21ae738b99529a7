const { once } = require('node:events');

module.exports = async function stopTestServer() {
  if (globalThis.testServer.kill()) await once(globalThis.testServer, 'exit');
};
