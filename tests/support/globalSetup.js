const { startServerProcess } = require("./serverProcess");

/** Starts one server for each Jest worker, since forms and the clock are shared by all observers. */
module.exports = async function startServers({ maxWorkers }) {
  globalThis.servers = await Promise.all(Array.from({ length: maxWorkers }, startServerProcess));
  process.env.TEST_SERVER_URLS = globalThis.servers.map((server) => server.url).join(" ");
};
