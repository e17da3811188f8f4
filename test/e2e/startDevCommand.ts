import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs `npm run dev` on free ports, and resolves once the preview and the relay listen. */
export async function startDevCommand() {
  const [port, relayPort] = await Promise.all([findFreePort(), findFreePort()]);
  const child = spawn('npm', ['run', 'dev'], {
    // The child leads its own process group, so that stopping it stops both servers.
    detached: true,
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      NO_COLOR: '1',
      PORT: port,
      RELAY_PORT: relayPort,
    },
  });

  let output = '';
  await new Promise((resolve, reject) => {
    child.on('exit', (code) =>
      reject(new Error(`npm run dev exited with code ${code}:\n${output}`)),
    );
    child.stdout.on('data', (chunk) => {
      output += chunk;
      if (output.includes(`:${port}`) && output.includes(`:${relayPort}`)) {
        resolve();
      }
    });
  });

  return {
    url: `http://127.0.0.1:${port}/`,
    async stop() {
      process.kill(-child.pid);
      await once(child, 'close');
    },
  };
}
