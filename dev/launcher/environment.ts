import path from "node:path";

import { PROJECT_DIRECTORY, PYTHONPATH } from "./python";

const LOOPBACK = "127.0.0.1";

/** DEV_HOST is this computer's address on the phone's network. Without it, only loopback listens. */
export const host = process.env.DEV_HOST ?? LOOPBACK;
export const isLoopback = host === LOOPBACK;

/** The services take four consecutive ports, from DEV_PORT. */
const firstPort = Number(process.env.DEV_PORT ?? 8080);
export const ports = {
  api: firstPort,
  metro: firstPort + 1,
  preview: firstPort + 2,
  mail: firstPort + 3,
};

export const apiUrl = `http://${host}:${ports.api}`;
export const dataDirectory = path.join(PROJECT_DIRECTORY, "dev/.data");

/** The server's settings. The developer's own environment overrides these defaults. */
export const serverEnvironment = {
  DATABASE_URL: "postgresql://postgres@127.0.0.1:5432/pollpost_dev",
  REDIS_URL: "redis://127.0.0.1:6379",
  SECRET_KEY: "a secret key that only development uses",
  MEDIA_DIRECTORY: path.join(dataDirectory, "media"),
  PUBLIC_URL: apiUrl,
  TEAM_PHONE: "+12025550100",
  ELECTION_TIME_ZONE: Intl.DateTimeFormat().resolvedOptions().timeZone,
  SMTP_HOST: LOOPBACK,
  SMTP_PORT: String(ports.mail),
  SMTP_SECURITY: "none",
  SMTP_SENDER: "pollpost@example.org",
  ...process.env,
  PYTHONPATH,
};
