import { DatabaseSync } from "node:sqlite"

import * as fc from "fast-check"
import { z } from "zod"

import { ApiError, type ApiErrorCode } from "@/lib/api/ApiError"

import { describeError } from "./describeError"

const HERMES_FRAMES = `
    at saveReading (address at /var/containers/Duskleaf.app/main.jsbundle:1:2345)
    at apply (native)
    at ?anon_0_ (address at http://192.168.1.20:8081/index.bundle:1:678)`

function createHermesError(message: string): Error {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}${HERMES_FRAMES}` })
}

function catchError(runTask: () => unknown): unknown {
  try {
    runTask()
  } catch (error) {
    return error
  }
  throw new Error("runTask did not throw")
}

it("keeps the class and the frames, whatever the message contains", async () => {
  const fragment = fc.oneof(fc.string(), fc.constantFrom("\n", "\n    at Marguerite (home:10:30)"))

  await fc.assert(
    fc.property(fc.array(fragment), fragments => {
      expect(describeError(createHermesError(fragments.join("")))).toBe(
        "TypeError saveReading@1:2345 anonymous@1:678",
      )
    }),
  )
})

it("keeps the code and the status of an API error", () => {
  const error = Object.assign(new ApiError("unexpected_response", { status: 502 }), { stack: "" })

  expect(describeError(error)).toBe("ApiError unexpected_response 502")
})

it("replaces a known message with its category", () => {
  const error = Object.assign(new Error("Error code 13: database or disk is full"), { stack: "" })

  expect(describeError(error)).toBe("Error storageFull")
})

it("drops a stack that does not start with the message", () => {
  const error = createHermesError("Meet\n    at Marguerite (home:10:30)")
  error.message = "Replaced"

  expect(describeError(error)).toBe("TypeError")
})

it("keeps at most 12 frames", () => {
  const error = Object.assign(new Error(), { stack: `Error${HERMES_FRAMES.repeat(50)}` })

  expect(describeError(error).match(/@/g)).toHaveLength(12)
})

describe.each([
  ["journal text", "Will Marguerite call?"],
  ["an address", "marguerite@example.com"],
  ["a token", "eyJ0.Marguerite.9x-Q"],
])("omits %s", (_title, secret) => {
  it.each<[string, () => unknown]>([
    ["a message", () => new Error(secret)],
    ["a cause", () => new Error("Failed", { cause: new Error(secret) })],
    ["a name", () => Object.assign(new Error(), { name: secret })],
    ["a property", () => Object.assign(new Error(), { config: { data: secret } })],
    ["a server's error code", () => new ApiError(secret as ApiErrorCode)],
    ["a thrown string", () => secret],
    ["a thrown object", () => ({ code: secret, message: secret, stack: secret })],
    ["a JSON error", () => catchError(() => JSON.parse(secret))],
    ["a zod error", () => catchError(() => z.strictObject({}).parse({ [secret]: 1 }))],
    ["an SQLite error", () => catchError(() => new DatabaseSync("").exec(`select [${secret}]`))],
  ])("in %s", (_location, createError) => {
    expect(describeError(createError())).not.toMatch(/marg/i)
  })
})
