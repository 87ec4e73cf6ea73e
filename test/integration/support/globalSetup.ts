import {startServer} from '../../support/serverProcess';

/** Starts one server for all test files. Each test creates its own facility on it. */
export default async function startSharedServer() {
  globalThis.sharedServer = await startServer();
  process.env.TEST_SERVER_URL = globalThis.sharedServer.url;
}
