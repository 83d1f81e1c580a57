:root {
  color-scheme: dark;
  --screen: #111111;
  --card: #1a1a1a;
  --raised: #242424;
  --card-border: #2a2a2a;
  --control-border: #333333;
  --secondary: #a3a3a3;
  --gold: #d4a843;
  --gold-tint: #d4a84326;
  --success: #5fc48b;
  --danger: #f07070;
  --reply: #3a3018;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible,
.photo-button:focus-within {
  outline: 2px solid var(--gold);
  outline-offset: -2px;
}

body {
  display: grid;
  grid-template-columns: minmax(0, 320px) minmax(0, 440px) minmax(0, 310px);
  justify-content: center;
  gap: 24px;
  height: 100dvh;
  padding: 24px;
  background: #000000;
  color: #ffffff;
  font:
    15px/21px system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  margin-bottom: 4px;
  font-size: 28px;
  font-weight: 800;
  line-height: 34px;
}

h2 {
  font-size: 17px;
  font-weight: 600;
}

a,
.accent.caption {
  color: var(--gold);
}

svg {
  width: 22px;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.8;
}

button,
input[type='text'],
.photo-button {
  min-height: 44px;
  padding: 0 8px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  background: var(--raised);
  color: inherit;
  font: inherit;
}

button,
label {
  cursor: pointer;
}

button:hover {
  filter: brightness(1.15);
}

button:disabled {
  opacity: 0.5;
}

.primary {
  flex: none;
  padding: 11px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--gold);
  color: #000000;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.secondary {
  color: var(--secondary);
  font-size: 13px;
  line-height: 18px;
}

.caption {
  color: var(--secondary);
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.08em;
  line-height: 15px;
  text-transform: uppercase;
}

.caption.whatsapp {
  color: var(--success);
}

.sidebar,
.conversations,
.controls,
.controls section,
.thread,
.bubble,
.composer {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-height: 0;
}

.conversations {
  gap: 8px;
  overflow-y: auto;
}

.conversation,
.controls section {
  flex: none;
  padding: 14px;
  border: 1px solid var(--card-border);
  border-radius: 14px;
  background: var(--card);
  text-align: left;
}

.conversation > *,
.chip {
  display: block;
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.conversation[aria-current='true'],
.chip {
  border-color: var(--gold);
  background: var(--gold-tint);
}

.phone {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--control-border);
  border-radius: 28px;
  background: var(--screen);
}

.phone > header {
  padding: 14px 16px;
  border-bottom: 1px solid var(--card-border);
  text-align: center;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin: auto;
  padding: 40px;
  text-align: center;
}

.empty-state svg {
  width: 44px;
  color: var(--gold);
}

.thread {
  flex: 1;
  padding: 16px;
  overflow-y: auto;
}

.bubble {
  flex: none;
  align-self: flex-start;
  gap: 8px;
  max-width: 88%;
  padding: 12px 14px;
  border-radius: 16px 16px 16px 4px;
  background: var(--raised);
  white-space: pre-wrap;
}

.bubble.reply {
  align-self: flex-end;
  border-radius: 16px 16px 4px;
  background: var(--reply);
}

.bubble img {
  width: 240px;
  max-width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 10px;
  object-fit: cover;
}

.bubble footer,
.links {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 14px;
}

.bubble footer button {
  min-height: 0;
  margin-left: auto;
  padding: 0;
  border: 0;
  color: var(--gold);
}

.code {
  font:
    700 28px/34px ui-monospace,
    monospace;
  letter-spacing: 0.15em;
  user-select: all;
}

.composer {
  flex: none;
  gap: 8px;
  padding: 12px 16px 16px;
  border-top: 1px solid var(--card-border);
}

.composer-row,
.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.composer-row > input {
  flex: 1;
  padding: 0 12px;
}

.photo-button {
  position: relative;
  display: grid;
  flex: 0 0 44px;
  place-items: center;
}

.photo-button input {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.switch input {
  width: 22px;
  height: 22px;
  accent-color: var(--danger);
}

.switch,
.clock {
  font-size: 17px;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

.button-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  font-size: 13px;
}

.error {
  padding: 14px;
  border: 1px solid var(--danger);
  border-radius: 14px;
  color: var(--danger);
}

@media (max-width: 940px) {
  body {
    grid-template-columns: minmax(0, 560px);
    gap: 16px;
    height: auto;
    padding: 16px;
  }

  .conversations {
    flex-direction: row;
  }

  .conversation {
    width: 230px;
  }

  .phone {
    height: 72dvh;
  }
}
