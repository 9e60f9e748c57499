// `npm run pollpost -- <command>`: the server's CLI, with the settings of `npm run dev`.
import { runPython } from "./prepare";
import { SERVER_DIRECTORY } from "./python";

runPython(`${SERVER_DIRECTORY}/.venv/bin/pollpost`, ...process.argv.slice(2));
