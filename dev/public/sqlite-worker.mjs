import initializeSqlite from "./sqlite-wasm/index.mjs"

const DATABASE_PATH = "/journal.db"

let pool
let database

const COMMANDS = {
  executeQuery({ statement, parameters }) {
    database ??= new pool.OpfsSAHPoolDb(DATABASE_PATH)
    return database.selectObjects(statement, parameters.length > 0 ? parameters : undefined)
  },
  deleteDatabase() {
    database?.close()
    database = undefined
    pool.unlink(DATABASE_PATH)
    return []
  },
}

self.onmessage = ({ data, ports: [port] }) => {
  try {
    port.postMessage({ rows: COMMANDS[data.command](data) })
  } catch (error) {
    port.postMessage({ error: String(error) })
  }
}

// The opfs-sahpool VFS persists without COOP and COEP headers, but only one tab can open it.
async function openPool() {
  try {
    const sqlite = await initializeSqlite()
    pool = await sqlite.installOpfsSAHPoolVfs({})
    self.postMessage("ready")
  } catch (error) {
    self.postMessage("failed")
    throw error
  }
  // A promise that never settles holds the lock until the tab closes.
  await new Promise(() => {})
}

navigator.locks.request(DATABASE_PATH, { ifAvailable: true }, lock => {
  if (lock) return openPool()
  self.postMessage("blocked")
  return navigator.locks.request(DATABASE_PATH, openPool)
})
