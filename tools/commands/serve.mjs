#!/usr/bin/env node
// Serves the built app. It is all that the published package runs, so it is plain JavaScript.
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

// A browser keeps a separate history for each port, so the default never changes.
const DEFAULT_PORT = '8437';

/** @type {(message: string) => never} */
const fail = (message) => {
  console.error(message);
  process.exit(1);
};

const port = process.env.PORT?.trim() || DEFAULT_PORT;
if (!/^\d+$/.test(port) || Number(port) > 65535)
  fail(`PORT must be a number from 0 to 65535, not "${port}".`);

const files = sirv(fileURLToPath(new URL('../../dist', import.meta.url)), {
  single: true,
  dev: true,
  etag: true,
});
const server = createServer(files);
server.on('error', (error) => {
  const busy = 'code' in error && error.code === 'EADDRINUSE';
  fail(
    busy
      ? `Port ${port} is in use. If the alarm is not already there, choose another with PORT.`
      : error.message,
  );
});
server.listen(Number(port), '127.0.0.1', () => {
  const { port: chosen } = /** @type {import('node:net').AddressInfo} */ (server.address());
  console.log(`Gradual Sleep Alarm is at http://127.0.0.1:${chosen}/`);
});
