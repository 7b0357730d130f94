import { spawn, type ChildProcess } from "node:child_process"
import { existsSync } from "node:fs"

import { PYTHON_PATH, SERVER_DIRECTORY } from "./serverPaths"

const INSTALL_COMMAND =
  "python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock"

function startDevServer(): ChildProcess {
  return spawn(PYTHON_PATH, ["-m", "dev"], {
    cwd: SERVER_DIRECTORY,
    // Like Metro, listen on every interface by default, so that a phone on the LAN can connect.
    env: { HOST: "0.0.0.0", ...process.env },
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
