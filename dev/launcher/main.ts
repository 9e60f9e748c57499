import concurrently from "concurrently";

import logins from "../logins.json";
import { apiUrl, dataDirectory, host, isLoopback, ports, serverEnvironment } from "./environment";
import { prepareServer } from "./prepare";
import { PYTHON, SERVER_DIRECTORY } from "./python";

const expoEnvironment = {
  EXPO_NO_TELEMETRY: "1",
  // Expo listens on the first address of "localhost"; the API and adb use the IPv4 one.
  NODE_OPTIONS: "--dns-result-order=ipv4first",
  BROWSER: "none",
};

const commands = [
  {
    name: "api",
    command: `"${PYTHON}" -m uvicorn --factory preview_api:create_preview_app --host ${isLoopback ? host : "0.0.0.0"} --port ${ports.api} --reload --reload-dir pollpost --log-level warning`,
    cwd: SERVER_DIRECTORY,
    env: serverEnvironment,
  },
  {
    name: "worker",
    command: `"${PYTHON}" -m celery --quiet --app pollpost.worker worker --beat --concurrency 1`,
    cwd: dataDirectory,
    env: serverEnvironment,
  },
  {
    name: "mail",
    command: `"${PYTHON}" -m aiosmtpd --nosetuid --listen 127.0.0.1:${ports.mail} --class mail_sink.PrintHandler`,
    env: serverEnvironment,
  },
  {
    name: "metro",
    command: `expo start --dev-client --host ${isLoopback ? "localhost" : "lan"} --port ${ports.metro}`,
    env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  },
  {
    name: "preview",
    command: `expo start dev --web --host localhost --port ${ports.preview}`,
    env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: `http://127.0.0.1:${ports.api}` },
  },
];

function printAddresses(): void {
  const [observer] = logins.observers;
  console.log(`
  Preview     http://localhost:${ports.preview}
  API         ${apiUrl}
  Metro       http://${host}:${ports.metro} (for the phone's development build)
  Mail        printed below
  Test login  ${observer?.observerCode} / ${observer?.password}

  Ctrl-C stops everything.
`);
}

async function main(): Promise<void> {
  await prepareServer();
  printAddresses();
  const { result } = concurrently(commands, {
    prefixColors: ["auto"],
    killOthersOn: ["success", "failure"],
  });
  // concurrently has already printed which command failed.
  process.exitCode = await result.then(
    () => 0,
    () => 1,
  );
}

void main();
