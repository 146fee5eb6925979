// Expo compiles only this file; tsx compiles the TypeScript config that it extends.
require('tsx/cjs');

const { createAppConfig } = require('../app.config.ts');

module.exports = createAppConfig('..');
