import path from "node:path"

export const SERVER_DIRECTORY = path.resolve(__dirname, "../server")
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python")
