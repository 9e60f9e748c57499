// `npm run pollpost -- <command>`: the server's CLI, with the settings of `npm run dev`.
import { runPythonModule } from "./prepare";

runPythonModule("pollpost.cli", ...process.argv.slice(2));
