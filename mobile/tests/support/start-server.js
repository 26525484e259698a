const { join } = require('node:path');
const { startDemoServer } = require('../../../e2e/support/demo-server');

module.exports = async () => {
  const server = await startDemoServer(join(__dirname, '../../..'));
  globalThis.demoServer = server;
  process.env.TEST_SERVER = JSON.stringify(server);
};
