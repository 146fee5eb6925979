const { fork } = require('node:child_process');

/**
 * Starts one backend for each Jest worker, so that parallel tests don't share a clock. They run in
 * a child process, because the server can't load under a React Native preset.
 */
module.exports = async function startBackends({ maxWorkers }) {
  const child = fork(require.resolve('./backendProcess.mts'), [String(maxWorkers)], {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.backendProcess = child;

  const backendUrls = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) =>
      reject(new Error(`The backend process exited with code ${code}.`)),
    );
  });
  process.env.TEST_BACKEND_URLS = JSON.stringify(backendUrls);
};
