const { readdirSync } = require("node:fs")
const path = require("node:path")

const { defineConfig, globalIgnores } = require("eslint/config")
const expoConfig = require("eslint-config-expo/flat")

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"]

// In src/lib and in src/components, a directory imports only those listed before it.
const DIRECTORY_ORDER = [
  ...["utils", "i18n", "theme", "database", "api", "services.ts", "ui", "time", "logging"],
  ...["cards", "records", "photos", "settings", "profile", "billing"],
  ...["decks", "spreads", "readings", "editor", "journal", "statistics", "reminders"],
  ...["account", "dataTransfer", "startup", "home", "onboarding"],
]

function listOrderZones(root) {
  return readdirSync(path.join(__dirname, root))
    .filter(name => !name.startsWith("."))
    .map(name => {
      const index = DIRECTORY_ORDER.indexOf(name)
      if (index === -1) throw new Error(`${root}/${name} is missing from DIRECTORY_ORDER`)
      return {
        target: `${root}/${name}`,
        from: root,
        except: DIRECTORY_ORDER.slice(0, index + 1).map(allowedName => `./${allowedName}`),
        message: `${root}/${name} imports only the directories before it in DIRECTORY_ORDER.`,
      }
    })
}

const IMPORT_ZONES = [
  ...listOrderZones("src/lib"),
  ...listOrderZones("src/components"),
  { target: "src/lib", from: ["src/components", "src/screens"] },
  { target: "src/components", from: "src/screens" },
  {
    target: ["src/lib", "src/components", "src/screens"],
    from: "src/navigation",
    except: ["./routes.ts"],
  },
  { target: "src/components/ui", from: "src/lib", except: ["./theme", "./i18n", "./utils"] },
  {
    target: ["src/*.tsx", "src/!(platform)/**"],
    from: "src/platform",
    message: "Only index.ts and dev/ import src/platform. Use Services.",
  },
  { target: ["src", "index.ts"], from: ["dev", "test"] },
]

const BARREL_IMPORTS = [
  "es-toolkit",
  "@lucide/icons",
  "@expo-google-fonts/inter",
  "@expo-google-fonts/fraunces",
].map(name => ({
  name,
  allowTypeImports: true,
  message: "Import a single function, icon or font weight.",
}))
const AXIOS_IMPORT = { name: "axios", message: "Only src/lib/api imports axios." }
const SQL_IMPORTS = {
  group: ["kysely", "expo-sqlite", "@/lib/database/*", "@/lib/**/storage", "@/lib/**/*Storage"],
  message: "Screens and components read and write through a feature's hooks.",
}

// Node and Chromium have these, so no test would fail.
const UNSUPPORTED_BUILT_INS = [
  ...["toSorted", "toBase64", "fromBase64", "formatToParts"].map(property => ({ property })),
  ...["DisplayNames", "ListFormat", "Locale", "RelativeTimeFormat", "Segmenter"].map(property => ({
    object: "Intl",
    property,
  })),
  { object: "Array", property: "fromAsync" },
  { object: "RegExp", property: "escape" },
].map(builtIn => ({ ...builtIn, message: "Hermes lacks this on at least one platform." }))

module.exports = defineConfig([
  globalIgnores([
    "**/dist/",
    "**/dist-web/",
    "**/.expo/",
    "server/",
    "dev/public/sqlite-wasm/",
    "src/lib/api/generated.ts",
    "src/uniwind-env.d.ts",
  ]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: true, node: { extensions: [".ts", ".tsx", ".js"] } },
      // By default, import/no-cycle parses the dependencies too, and starts over every 30 seconds.
      "import/ignore": ["node_modules"],
      "import/cache": { lifetime: 600 },
    },
    rules: {
      // tsc reports the same faults without parsing every dependency a second time.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      // Each of these analyses every component, for a fault that tsc reports too.
      "react/no-direct-mutation-state": "off",
      "react/no-this-in-sfc": "off",
      "react/require-render-return": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@{,dev,test}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: ["builtin"],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "import/no-nodejs-modules": "error",
      "no-restricted-imports": ["error", { paths: [...BARREL_IMPORTS, AXIOS_IMPORT] }],
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "navigator",
        "localStorage",
        "Buffer",
        "__DEV__",
      ],
      "no-restricted-properties": ["error", ...UNSUPPORTED_BUILT_INS],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: "src/ has no web branch. Hand a stand-in in from dev/.",
        },
      ],
    },
  },
  {
    files: ["src/**/*.web.*"],
    rules: {
      "no-restricted-syntax": ["error", { selector: "Program", message: "src/ has no web file." }],
    },
  },
  {
    files: ["src/lib/api/**"],
    rules: { "no-restricted-imports": ["error", { paths: BARREL_IMPORTS }] },
  },
  {
    files: ["src/{screens,components,navigation}/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: [...BARREL_IMPORTS, AXIOS_IMPORT], patterns: [SQL_IMPORTS] },
      ],
    },
  },
  {
    files: ["e2e/**/*.spec.ts"],
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "scrollIntoViewIfNeeded", message: "Use scrollIntoView, which retries." },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: {
      globals: { __dirname: "readonly", __filename: "readonly", jest: "readonly" },
    },
  },
])
