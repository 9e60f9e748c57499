import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

import { PYTHON, PYTHONPATH, SERVER_DIRECTORY } from "../../dev/launcher/python";

export interface ServerProcess {
  url: string;
  stop(): Promise<void>;
}

/** Starts the real API, with its control routes, on a new database and a free loopback port. */
export async function startServerProcess(): Promise<ServerProcess> {
  const child = spawn(PYTHON, [path.join(__dirname, "control_server.py")], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PYTHONPATH },
    stdio: ["pipe", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  const [url] = await Promise.race([once(createInterface(child.stdout), "line"), exit]);
  if (typeof url !== "string") throw new Error(`control_server.py exited with code=${url}`);

  async function stop(): Promise<void> {
    child.stdin.end();
    await exit;
  }

  return { url, stop };
}
