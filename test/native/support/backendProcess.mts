import { once } from 'node:events';

import { startTestBackend } from '../../support/testBackend';

const backendCount = Number(process.argv[2]);
const backends = await Promise.all(
  Array.from({ length: backendCount }, () => startTestBackend({ isWorkerPolling: true })),
);
process.send?.(backends.map(({ apiUrl, consoleUrl }) => ({ apiUrl, consoleUrl })));

await once(process, 'disconnect');
await Promise.all(backends.map((backend) => backend.close()));
