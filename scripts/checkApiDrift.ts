// Fails if the OpenAPI file or the app's API types differ from what `npm run generate:api` writes.
import { execFileSync } from "node:child_process"
import { mkdtempSync, readFileSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

import { PYTHON_PATH, SERVER_DIRECTORY } from "./serverPaths"

const GENERATED_PATHS = ["server/openapi.json", "src/lib/api/generated.ts"]

function generateApiFiles(outputDirectory: string): void {
  const schemaPath = path.join(outputDirectory, "openapi.json")
  const typesPath = path.join(outputDirectory, "generated.ts")
  execFileSync(PYTHON_PATH, ["-m", "app.cli", "export-openapi", "--output", schemaPath], {
    cwd: SERVER_DIRECTORY,
  })
  execFileSync("openapi-typescript", [schemaPath, "--output", typesPath])
}

function findOutdatedPaths(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "duskleaf-api-"))
  try {
    generateApiFiles(outputDirectory)
    return GENERATED_PATHS.filter(actualPath => {
      const expectedPath = path.join(outputDirectory, path.basename(actualPath))
      return !readFileSync(actualPath).equals(readFileSync(expectedPath))
    })
  } finally {
    rmSync(outputDirectory, { recursive: true })
  }
}

for (const outdatedPath of findOutdatedPaths()) {
  console.error(`${outdatedPath} is outdated. Run: npm run generate:api`)
  process.exitCode = 1
}
