:root {
  color-scheme: light dark;
  --background: light-dark(#faf7f2, #151412);
  --surface: light-dark(#fff, #211f1c);
  --ink: light-dark(#1f1d1a, #f3efe8);
  --muted: light-dark(#67625a, #aba59a);
  --line: light-dark(#e7e1d7, #35322d);
  --accent: light-dark(#1f6b5c, #7ccbb6);
  --on-accent: light-dark(#fff, #10241f);
  --soft-accent: light-dark(#e1efe9, #1d332d);
  --danger: light-dark(#b3372a, #f2948a);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 1120px;
  margin: auto;
  padding: 40px 24px;
  background: var(--background);
  color: var(--ink);
  font:
    15px/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2 {
  font:
    22px/1.2 Georgia,
    serif;
}

h1 {
  font-size: 36px;
}

a {
  color: var(--accent);
}

header,
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

body,
main,
.tools,
section,
.mail-body {
  display: grid;
  align-content: start;
  align-items: start;
  gap: 16px;
}

section {
  padding: 24px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--surface);
}

details {
  padding-top: 16px;
  border-top: 1px solid var(--line);
}

summary {
  cursor: pointer;
}

button,
.button {
  flex: none;
  padding: 10px 16px;
  border: 1px solid var(--line);
  border-radius: 24px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}

button:hover {
  background: var(--soft-accent);
}

.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.muted {
  color: var(--muted);
}

.notice,
.code {
  padding: 12px 24px;
  border-radius: 16px;
  background: var(--soft-accent);
  color: var(--accent);
}

.mail-body {
  padding-top: 16px;
}

.code {
  justify-self: start;
  font:
    700 28px ui-monospace,
    monospace;
  letter-spacing: 4px;
  user-select: all;
}

.status {
  color: var(--accent);
}

.failing {
  color: var(--danger);
}

.steps {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

@media (width >= 860px) {
  main {
    grid-template-columns: 4fr 3fr;
  }
}
