import { createInterface } from "node:readline"

import { startInMemoryServer, type InMemoryServer } from "./startInMemoryServer"

const USAGE = "Commands: offline, drop, refuse, delay <milliseconds>, expire"

const COMMANDS: Record<string, (server: InMemoryServer, argument?: string) => void> = {
  offline: ({ switches }) => (switches.isOffline = !switches.isOffline),
  drop: ({ switches }) => (switches.isDroppingResponses = !switches.isDroppingResponses),
  refuse: ({ switches }) => (switches.isRejecting = !switches.isRejecting),
  delay: ({ switches }, milliseconds) => (switches.delayMs = Number(milliseconds) || 0),
  expire: server => server.expireSessions(),
}

async function runServer(): Promise<void> {
  const server = await startInMemoryServer({
    host: process.env.HOST,
    port: Number(process.env.PORT ?? 8000),
    onCodeSent: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  })
  console.log(`In-memory server on ${server.url}\n${USAGE}`)

  for await (const line of createInterface(process.stdin)) {
    const [name = "", argument] = line.trim().split(/\s+/)
    const runCommand = COMMANDS[name]
    runCommand?.(server, argument)
    console.log(runCommand ? server.switches : USAGE)
  }
}

void runServer()
