import { spawn, type ChildProcess } from "node:child_process"
import { existsSync } from "node:fs"

import { PYTHON_PATH, SERVER_DIRECTORY } from "./serverPaths"

const INSTALL_COMMAND =
  "python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock"

function startDevServer(): ChildProcess {
  return spawn(PYTHON_PATH, ["-m", "dev"], {
    cwd: SERVER_DIRECTORY,
    // The dev entry accepts any test login, so an inherited HOST must not expose it.
    env: { ...process.env, HOST: process.argv.includes("--lan") ? "0.0.0.0" : "127.0.0.1" },
    stdio: ["ignore", "inherit", "inherit"],
  })
}

const server = existsSync(PYTHON_PATH) ? startDevServer() : null
if (!server) {
  console.warn(`The app runs without accounts until the server is installed: ${INSTALL_COMMAND}`)
}

// Exiting stops Metro too, and a guest needs no server, so this script runs until it gets a signal.
const keepAliveTimer = setInterval(() => {}, 60_000)
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.on(signal, () => {
    clearInterval(keepAliveTimer)
    server?.kill()
  })
}
