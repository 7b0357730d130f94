@font-face {
  font-family: Fraunces;
  font-weight: 500;
  font-display: swap;
  src: url("fraunces-500.woff2");
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url("inter-400.woff2");
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url("inter-600.woff2");
}

/* The colours are those of the app's src/global.css. */
:root {
  color-scheme: light dark;
  --background: #faf6ee;
  --surface: #ffffff;
  --border: #e6dfd2;
  --outline: #8c849c;
  --foreground: #221b35;
  --foreground-muted: #675f7a;
  --accent: #5a3fb0;
  --primary: #4b3591;
  --on-primary: #ffffff;
  --primary-shadow: #2b1d5c;
  --danger: #b3263a;
  --danger-muted: #fbe9e8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #14111f;
    --surface: #1f1a30;
    --border: #332c4b;
    --outline: #776e94;
    --foreground: #f4efe6;
    --foreground-muted: #aba3c0;
    --accent: #e9c77b;
    --primary: #e9c77b;
    --on-primary: #241a0a;
    --primary-shadow: #a8853c;
    --danger: #f59a9a;
    --danger-muted: #38202f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 32px;
  max-width: 640px;
  min-height: 100dvh;
  margin: auto;
  padding: 24px 20px;
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.55 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
h1,
h2 {
  font:
    500 1.25rem/1.2 Fraunces,
    Georgia,
    serif;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
}

header img {
  border-radius: 11px;
}

h1 {
  font-size: clamp(1.5rem, 7.8vw, 2.25rem);
  hyphens: auto;
}

main,
section,
form,
ul {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

main {
  flex: 1;
}

section,
form {
  margin-top: 18px;
}

ul {
  padding-left: 20px;
}

a,
li::marker {
  color: var(--accent);
}

.surface {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.muted,
footer a {
  color: var(--foreground-muted);
}

input,
button {
  min-height: 52px;
  border-radius: 14px;
  font: inherit;
}

label,
button,
.actions a {
  font-weight: 600;
}

input {
  width: 100%;
  padding: 8px 16px;
  border: 1px solid var(--outline);
  background: var(--surface);
  color: inherit;
}

input[aria-invalid] {
  border-color: var(--danger);
}

#code {
  font-size: 1.5rem;
  letter-spacing: 0.3em;
  text-align: center;
}

#error {
  color: var(--danger);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

button,
.actions a {
  padding: 12px;
  border: 1px solid transparent;
  background: none;
  color: var(--accent);
  text-decoration: none;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

.primary {
  margin-top: 4px;
  background: var(--primary);
  box-shadow: 0 3px var(--primary-shadow);
  color: var(--on-primary);
}

.primary:active {
  box-shadow: none;
  translate: 0 3px;
}

.danger {
  border-color: var(--danger);
  background: var(--danger-muted);
  color: var(--danger);
}

.actions,
footer > * {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 20px;
}

.actions {
  justify-content: center;
}

footer {
  padding-top: 12px;
  border-top: 1px solid var(--border);
  font-size: 0.875rem;
}

footer a {
  padding: 12px 0;
}

footer [aria-current] {
  color: var(--foreground);
  font-weight: 600;
  text-decoration: none;
}
