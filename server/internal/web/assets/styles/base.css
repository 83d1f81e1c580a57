@font-face {
  font-family: 'Instrument Serif';
  font-display: swap;
  src: url('../fonts/instrument-serif-latin-ext.woff2') format('woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF;
}

@font-face {
  font-family: 'Instrument Serif';
  font-display: swap;
  src: url('../fonts/instrument-serif-latin.woff2') format('woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122;
}

:root {
  --screen: #111;
  --card: #1a1a1a;
  --raised: #242424;
  --card-border: #2a2a2a;
  --control-border: #333;
  --text: #fff;
  --secondary: #a3a3a3;
  --gold: #d4a843;
  --gold-tint: #d4a84326;
  --success: #5fc48b;
  --success-tint: #5fc48b26;
  --danger: #f07070;
  --serif: 'Instrument Serif', Georgia, serif;
  --gutter: max(16px, env(safe-area-inset-left), env(safe-area-inset-right));
  color-scheme: dark;
  accent-color: var(--gold);
  scroll-padding-block: 48px 120px;
  -webkit-text-size-adjust: 100%;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--screen);
  color: var(--text);
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, Arial,
    sans-serif;
  font-size: 0.9375rem;
  line-height: 1.4;
  overflow-wrap: anywhere;
  /* Mobile Safari applies :active only to elements with a touch listener. */
  -webkit-tap-highlight-color: var(--gold-tint);
}

h1,
h2 {
  font: 400 2.5rem/1.05 var(--serif);
  letter-spacing: -0.01em;
  text-wrap: balance;
}

h2 {
  font-size: 1.75rem;
}

h3,
strong {
  font-size: inherit;
  font-weight: 600;
}

small,
.hint {
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

a {
  color: inherit;
  text-underline-offset: 3px;
}

ul,
ol {
  list-style: none;
}

img {
  display: block;
  max-width: 100%;
}

fieldset,
button {
  border: 0;
  background: none;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button,
summary {
  cursor: pointer;
}

summary {
  list-style: none;
}

summary::-webkit-details-marker {
  display: none;
}

:is(a, button, summary, .choice):active {
  opacity: 0.75;
}

:focus-visible {
  outline: 2px solid var(--gold);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.lead,
small {
  text-wrap: pretty;
}

.lead {
  color: var(--secondary);
  line-height: 1.5;
}

.user-text {
  white-space: pre-line;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
