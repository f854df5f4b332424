:root {
  color-scheme: light dark;
  --background: light-dark(#f0f2f5, #000);
  --card: light-dark(#fff, #1c1c1e);
  --border: light-dark(#e5e7eb, #38383a);
  --foreground: light-dark(#0a0a0a, #fafafa);
  --muted: light-dark(#4b5563, #9ca3af);
  --primary: light-dark(#f7a737, #e99a22);
  --link: light-dark(#92400e, #fcd34d);
  --fill: light-dark(#f3f4f6, #2b2b2c);
  --danger: light-dark(#b91c1c, #fca5a5);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--foreground);
  font:
    15px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 24px;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 17px;
}
a {
  color: var(--link);
}
main {
  display: grid;
  gap: 12px;
  margin: 0 auto;
  max-width: 1400px;
  padding: 24px 16px 48px;
}
main.narrow {
  max-width: 440px;
}
.muted {
  color: var(--muted);
  font-size: 14px;
}
.error {
  background: light-dark(#fee2e2, #3f1515);
  border-radius: 12px;
  color: var(--danger);
  padding: 12px 16px;
  position: sticky;
  top: 8px;
}
.row.links {
  gap: 16px;
}
.options {
  background: var(--fill);
  border-radius: 22px;
  flex-wrap: wrap;
  display: flex;
}
.options > button {
  font-size: 13px;
  padding: 0 11px;
  text-transform: capitalize;
  white-space: nowrap;
}
mark {
  background: var(--primary);
  border-radius: 6px;
  color: #0a0a0a;
  font-weight: 700;
  padding: 1px 6px;
  user-select: all;
}
.amount {
  font-size: 32px;
  font-weight: 700;
  letter-spacing: -0.02em;
}
.card {
  background: var(--card);
  border-radius: 16px;
  padding: 16px;
}
.stack {
  align-content: start;
  display: grid;
  gap: 12px;
  min-width: 0;
}
.row {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.spread {
  justify-content: space-between;
}
.pair {
  display: grid;
  gap: 12px;
  grid-template-columns: 1fr 1fr;
}
.columns {
  display: grid;
  gap: 12px;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr));
}
.list {
  list-style: none;
  padding: 0;
}
.list > li {
  border-top: 1px solid var(--border);
  display: grid;
  gap: 8px;
  padding: 12px 0;
}
.list > li:last-child {
  padding-bottom: 0;
}
/* On a phone the payment sections come after the messages. */
#messages .list {
  max-height: 75vh;
  overflow-y: auto;
}
.message {
  white-space: pre-line;
  max-height: 12lh;
  overflow-y: auto;
}
.badge {
  background: var(--fill);
  border-radius: 999px;
  font-size: 12px;
  font-weight: 600;
  padding: 3px 10px;
  white-space: nowrap;
}
.badge.success {
  background: light-dark(#dcfce7, #10301c);
  color: light-dark(#166534, #86efac);
}
.badge.warning {
  background: light-dark(#fef3c7, #3a2a0e);
  color: var(--link);
}
.badge.danger {
  background: light-dark(#fee2e2, #3f1515);
  color: var(--danger);
}
label {
  display: grid;
  font-size: 14px;
  font-weight: 600;
  gap: 4px;
}
input {
  background: var(--card);
  border: 1px solid var(--muted);
  border-radius: 12px;
  color: inherit;
  font:
    16px system-ui,
    sans-serif;
  min-height: 44px;
  padding: 0 12px;
  width: 100%;
}
button {
  background: var(--fill);
  border: 0;
  border-radius: 999px;
  color: inherit;
  cursor: pointer;
  font:
    600 14px system-ui,
    sans-serif;
  min-height: 44px;
  padding: 0 14px;
}
button:active {
  transform: scale(0.97);
}
button.primary {
  background: var(--primary);
  color: #0a0a0a;
}
button[aria-pressed='true'] {
  background: var(--foreground);
  color: var(--card);
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
