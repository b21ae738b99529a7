const { spawn } = require('node:child_process');
const { once } = require('node:events');

/** Starts a server with a new database on a free port, which the server prints once it listens. */
async function startServerProcess(environment = {}) {
  const server = spawn(
    '.venv/bin/python',
    ['manage.py', 'run_test_server', '--settings=dev.test_settings'],
    {
      cwd: 'server',
      env: { ...process.env, ...environment },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  await once(server.stdout, 'readable');
  const port = String(server.stdout.read()).match(/port (\d+)/)?.[1];
  if (!port) throw new Error('The test server exited before it listened on a port.');

  async function stopServer() {
    server.kill();
    await once(server, 'exit');
  }
  return { port, stopServer };
}

module.exports = { startServerProcess };
