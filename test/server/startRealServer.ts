// Loaded by tsx, Jest and Playwright, so it uses neither `import.meta` nor a path alias.
import { type ChildProcess, execFile, execFileSync, spawn } from "node:child_process"
import { randomBytes } from "node:crypto"
import { once } from "node:events"
import { mkdtemp, readFile, rm } from "node:fs/promises"
import http from "node:http"
import { type AddressInfo, createServer } from "node:net"
import { tmpdir } from "node:os"
import path from "node:path"
import { setTimeout } from "node:timers/promises"
import { URL } from "node:url"
import { promisify } from "node:util"

import { PYTHON_PATH, SERVER_DIRECTORY } from "../../scripts/serverPaths"

const HOST = "127.0.0.1"
const POLL_INTERVAL_MS = 100
const RAISED_CODE_LIMIT = "1000000"

export type RealServer = {
  url: string
  databaseUrl: string
  outboxDirectory: string
  processId: number | undefined
  /** Returns the latest code sent to `email`. */
  readSignInCode(email: string): Promise<string>
  /** Runs an operator command as of `now`, and returns its output. */
  runCommand(command: "purge" | "change-epoch", now?: Date): Promise<string>
  /** Backs up the database, and returns a function that restores it. */
  createBackup(): () => void
  /** Stops the server and deletes its database and files. */
  stop(): Promise<void>
}

/**
 * Starts the server's dev entry on a free loopback port, with its own database and directories.
 * `settings` are additional environment variables, such as `MEDIA_QUOTA_BYTES`.
 */
export async function startRealServer(settings: Record<string, string> = {}): Promise<RealServer> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "duskleaf-server-"))
  const env = {
    ...process.env,
    HOST,
    PORT: String(await findFreePort()),
    DATABASE_URL: createDatabaseUrl(),
    OUTBOX_DIRECTORY: path.join(dataDirectory, "outbox"),
    MEDIA_DIRECTORY: path.join(dataDirectory, "media"),
    HOURLY_CODES_PER_EMAIL: RAISED_CODE_LIMIT,
    DAILY_CODES_PER_EMAIL: RAISED_CODE_LIMIT,
    HOURLY_CODES_PER_IP: RAISED_CODE_LIMIT,
    ...settings,
  }
  const options = { cwd: SERVER_DIRECTORY, env }
  const url = `http://${HOST}:${env.PORT}`
  const server = spawn(PYTHON_PATH, ["-m", "dev"], {
    ...options,
    stdio: ["ignore", "ignore", "inherit"],
  })
  await once(server, "spawn")
  const exitPromise = once(server, "exit")

  await waitUntilResponding(server, url)
  return {
    url,
    databaseUrl: env.DATABASE_URL,
    outboxDirectory: env.OUTBOX_DIRECTORY,
    processId: server.pid,
    readSignInCode: email => readSignInCode(env.OUTBOX_DIRECTORY, email),
    async runCommand(command, now = new Date()) {
      const cliArguments = ["-m", "dev.cli", "--now", now.toISOString(), command]
      return (await promisify(execFile)(PYTHON_PATH, cliArguments, options)).stdout
    },
    createBackup: () => createBackup(env.DATABASE_URL),
    async stop() {
      server.kill()
      await exitPromise
      await rm(dataDirectory, { recursive: true, force: true })
      await dropDatabase(env.DATABASE_URL)
    },
  }
}

function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgresql:///")
  url.pathname = `/duskleaf_test_${randomBytes(8).toString("hex")}`
  return url.href
}

async function dropDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl)
  const databaseName = url.pathname.slice(1)
  url.pathname = "/postgres"
  await promisify(execFile)("dropdb", ["--force", `--maintenance-db=${url.href}`, databaseName])
}

function createBackup(databaseUrl: string): () => void {
  const input = execFileSync("pg_dump", ["--format=custom", databaseUrl], { maxBuffer: Infinity })
  const restoreArguments = ["--clean", "--single-transaction", `--dbname=${databaseUrl}`]
  return () => void execFileSync("pg_restore", restoreArguments, { input })
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, HOST)
  await once(listener, "listening")
  const { port } = listener.address() as AddressInfo
  await once(listener.close(), "close")
  return port
}

async function waitUntilResponding(server: ChildProcess, url: string): Promise<void> {
  while (!(await isResponding(url))) {
    const exitStatus = server.exitCode ?? server.signalCode
    if (exitStatus !== null) throw new Error(`The server exited during startup: ${exitStatus}`)
    await setTimeout(POLL_INTERVAL_MS)
  }
}

function isResponding(url: string): Promise<boolean> {
  return new Promise(resolve => {
    http
      .get(`${url}/health`, { agent: false }, response => {
        response.resume()
        resolve(true)
      })
      .on("error", () => resolve(false))
  })
}

export async function readSignInCode(outboxDirectory: string, email: string): Promise<string> {
  const mail = await readFile(path.join(outboxDirectory, `${email.toLowerCase()}.txt`), "utf8")
  const code = /^\d{6}$/m.exec(mail)?.[0]
  if (!code) throw new Error(`The latest mail to ${email} contains no code`)
  return code
}
