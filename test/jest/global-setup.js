const { spawn } = require('node:child_process');
const { once } = require('node:events');

/** Starts a temporary server on a free port, which the server prints once it listens. */
module.exports = async function startTestServer() {
  const server = spawn(
    '.venv/bin/python',
    ['manage.py', 'run_test_server', '--settings=dev.test_settings'],
    { cwd: 'server', stdio: ['ignore', 'pipe', 'inherit'] },
  );
  await once(server.stdout, 'readable');
  const port = String(server.stdout.read()).match(/port (\d+)/)?.[1];
  if (!port) throw new Error('The test server exited before it listened on a port.');
  process.env.API_PORT = port;
  globalThis.testServer = server;
};
