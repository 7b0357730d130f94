// Always exits with status 0: a failure would stop Metro, and a guest needs no server.
import { spawn } from "node:child_process"
import { existsSync } from "node:fs"

import { PYTHON_PATH, SERVER_DIRECTORY } from "./serverPaths"

const INSTALL_COMMAND =
  "python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock"

function startDevServer(): void {
  const server = spawn(PYTHON_PATH, ["-m", "dev"], {
    cwd: SERVER_DIRECTORY,
    // Like Metro, listen on every interface by default, so that a phone on the LAN can connect.
    env: { HOST: "0.0.0.0", ...process.env },
    stdio: ["ignore", "inherit", "inherit"],
  })
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => server.kill())
  }
}

if (existsSync(PYTHON_PATH)) {
  startDevServer()
} else {
  console.warn(`The app runs without accounts until the server is installed: ${INSTALL_COMMAND}`)
}
