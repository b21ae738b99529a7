const { startServerProcess } = require('../server-process');

module.exports = async function startTestServer() {
  globalThis.testServer = await startServerProcess();
  process.env.API_PORT = globalThis.testServer.port;
};
