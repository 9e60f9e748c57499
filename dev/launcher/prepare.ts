import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdirSync } from "node:fs";
import { createServer } from "node:net";

import { dataDirectory, host, ports, serverEnvironment } from "./environment";
import { PYTHON, SERVER_DIRECTORY } from "./python";

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs Python with the server's settings, and exits if it fails. */
export function runPython(...pythonArguments: string[]): void {
  if (!existsSync(PYTHON)) {
    exitWithMessage("The server's packages are missing. Run: (cd server && poetry install)");
  }
  const { status } = spawnSync(PYTHON, pythonArguments, {
    cwd: process.env.INIT_CWD,
    env: serverEnvironment,
    stdio: "inherit",
  });
  if (status !== 0) process.exit(status ?? 1);
}

async function assertPortFree(port: number): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, "listening");
  } catch (error) {
    exitWithMessage(`Cannot listen on ${host}:${port} (${error}). Free it, or set DEV_PORT.`);
  }
  await once(server.close(), "close");
}

/** Checks the prerequisites, then creates, migrates and seeds the database. */
export async function prepareServer(): Promise<void> {
  for (const port of Object.values(ports)) await assertPortFree(port);
  mkdirSync(dataDirectory, { recursive: true });
  runPython("-m", "prepare_services");
  runPython("-m", "alembic", "--config", `${SERVER_DIRECTORY}/alembic.ini`, "upgrade", "head");
  runPython("-m", "seed");
}
