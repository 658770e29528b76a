:root {
  color-scheme: light dark;
  --page: #f8f9fa;
  --card: #fff;
  --text: #2e2e2e;
  --muted: #5f676e;
  --line: #e3e7ea;
  --action: #3f7a1e;
  --on-action: #fff;
  --action-tint: #f1f8e9;
  --brown: #7b4626;
  --brown-tint: #f5ede8;
  --warning: #855400;
  --danger: #b80f2a;
  --shadow: rgb(79 130 35 / 12%);
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f0f0f;
    --card: #1c1c1e;
    --text: #f2f2f7;
    --muted: #a5a5ac;
    --line: #313134;
    --action: #8bc34a;
    --on-action: #12200a;
    --action-tint: #1f2f14;
    --brown: #d9a57e;
    --brown-tint: #2e2218;
    --warning: #f5c759;
    --danger: #ff8a84;
    --shadow: rgb(0 0 0 / 45%);
  }
  img {
    filter: brightness(0.82);
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
html {
  scroll-padding-top: 4.25rem;
}
body {
  max-width: 40rem;
  margin: auto;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
footer {
  display: grid;
  gap: 0.5rem;
  padding: 1.5rem 1rem 0.5rem;
}
footer {
  padding-bottom: 2.5rem;
}
h1 {
  font-size: 1.8rem;
  font-weight: 900;
  line-height: 1.2;
}
h2 {
  font-size: 1.25rem;
  font-weight: 800;
}
nav {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  gap: 0.5rem;
  padding: 0.5rem 1rem;
  overflow-x: auto;
  background: var(--page);
}
nav a,
.button {
  padding: 0.7rem 1rem;
  border: 1px solid var(--line);
  border-radius: 2rem;
  background: var(--card);
  color: inherit;
  font-size: 0.9rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
nav a {
  flex: none;
}
nav .today,
.button {
  border-color: var(--action);
  background: var(--action);
  color: var(--on-action);
}
a:active {
  opacity: 0.7;
}
section {
  display: grid;
  gap: 0.75rem;
  margin: 0.5rem 1rem 1rem;
  padding: 1rem;
  border-radius: 1.5rem;
  background: var(--card);
  box-shadow: 0 4px 16px var(--shadow);
}
img {
  width: 100%;
  height: auto;
  border-radius: 0.875rem;
  background: var(--action-tint);
}
ol {
  display: grid;
  gap: 0.75rem;
  padding: 0;
}
li {
  display: grid;
  grid-template-columns: 1.75rem 1fr;
  gap: 0.75rem;
}
li + li {
  padding-top: 0.75rem;
  border-top: 1px solid var(--line);
}
li a {
  display: inline-block;
  margin: -0.4rem 0;
  padding: 0.8rem 0;
  color: var(--brown);
  font-size: 0.85rem;
  font-weight: 700;
}
.pin {
  height: 1.75rem;
  border-radius: 50%;
  color: #fff;
  font-size: 0.8rem;
  line-height: 1.75rem;
  text-align: center;
}
.kicker {
  color: var(--brown);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
.title,
.stay,
time {
  font-weight: 700;
}
time {
  color: var(--brown);
}
.body {
  font-size: 0.94rem;
  white-space: pre-line;
}
.kind,
.quiet,
.claim,
.name,
.caution,
.danger,
.notice,
.stale {
  font-size: 0.85rem;
}
.kind,
.quiet {
  color: var(--muted);
}
.claim,
.name,
.caution,
.danger {
  font-weight: 600;
}
.claim {
  color: var(--action);
}
.caution {
  color: var(--warning);
}
.danger {
  color: var(--danger);
}
.notice,
.aside,
.stale {
  padding: 0.6rem 0.75rem;
  border-radius: 0.875rem;
  background: var(--brown-tint);
}
.aside {
  background: var(--page);
}
li .aside {
  margin-top: 0.5rem;
}
.stale {
  position: fixed;
  inset: auto 1rem 1rem;
  display: none;
  max-width: 38rem;
  margin: auto;
  text-align: center;
}
.offline .stale {
  display: block;
}
