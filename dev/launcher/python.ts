import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, "server");

/** The interpreter of the environment that `poetry install` creates. */
export const PYTHON = path.join(SERVER_DIRECTORY, ".venv/bin/python");

export const PYTHONPATH = [SERVER_DIRECTORY, path.join(PROJECT_DIRECTORY, "dev")].join(
  path.delimiter,
);
