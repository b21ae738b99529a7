module.exports = function stopTestServer() {
  return globalThis.testServer.stopServer();
};
