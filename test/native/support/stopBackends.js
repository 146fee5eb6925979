const { once } = require('node:events');

module.exports = async function stopBackends() {
  globalThis.backendProcess.disconnect();
  await once(globalThis.backendProcess, 'exit');
};
