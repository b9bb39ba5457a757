/* The palette of the app's credential display. Text has a contrast of at least 7:1, for sunlight. */
:root {
  --page: #ffffff;
  --panel: #eef2f6;
  --border: #cbd5e1;
  --text: #07111f;
  --supporting: #3b4a5e;
  --teal: #3febc5;
  --amber: #fcd34d;
  --red: #8f1616;
  --radius: 8px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

body {
  background: var(--page);
  color: var(--text);
  font-family: -apple-system, Roboto, Arial, sans-serif;
  line-height: 1.35;
  overflow-wrap: anywhere;
  /* A result appears above the controls, and must not be scrolled out of view. */
  overflow-anchor: none;
}

.column {
  max-width: 480px;
  margin-inline: auto;
  padding-inline: 16px;
}

.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.25;
  stroke-linecap: round;
  stroke-linejoin: round;
}

header {
  background: var(--text);
  color: var(--page);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 10px;
}

h1 {
  font-size: 1.125rem;
  letter-spacing: 2px;
  text-transform: uppercase;
}

#issuer {
  color: var(--border);
  font-size: 0.8125rem;
}

main {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding-block: 12px 32px;
}

#data-status {
  display: flex;
  align-items: center;
  justify-content: space-between;
  border-radius: var(--radius);
  background: var(--panel);
  padding: 4px 0 4px 12px;
  font-size: 0.8125rem;
}

#list-age {
  font-weight: 700;
}

#update-button {
  flex: none;
  min-height: 48px;
  border: 0;
  background: none;
  padding-inline: 12px;
  font-size: 0.75rem;
  text-decoration: underline;
  text-underline-offset: 4px;
}

.notice {
  border-radius: var(--radius);
  background: var(--panel);
  padding: 10px 12px;
  font-size: 0.9375rem;
  font-weight: 600;
}

.warning,
#data-status.warning {
  background: var(--amber);
}

.error {
  border: 2px solid var(--red);
  color: var(--red);
}

.prompt {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  /* Moves the buttons down to where a thumb reaches them. */
  min-height: calc(100svh - 440px);
  text-align: center;
  text-wrap: balance;
}

.prompt .icon {
  width: 10svh;
  height: 10svh;
  stroke-width: 1.5;
}

.prompt h2 {
  max-width: 16em;
  font-size: clamp(1.125rem, 6vw, 1.5rem);
  line-height: 1.25;
}

.prompt p {
  color: var(--supporting);
  font-size: 0.9375rem;
}

#result {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius);
}

#verdict {
  display: grid;
  gap: 6px;
  padding: 16px 12px;
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: center;
  text-wrap: balance;
}

[data-tone='success'] {
  background: var(--teal);
}

[data-tone='warning'] {
  background: var(--amber);
}

[data-tone='neutral'] {
  background: var(--supporting);
  color: var(--page);
}

[data-tone='danger'] {
  background: var(--red);
  color: var(--page);
}

.verdict-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 10px;
  font-size: min(3rem, 10.5vw);
}

.verdict-heading .icon {
  width: 1.1em;
  height: 1.1em;
}

#verdict-label {
  font-size: inherit;
  letter-spacing: -1px;
  line-height: 1.15;
  /* "valid" or "genuine" alone on a line would read as the opposite verdict. */
  white-space: nowrap;
}

#holder {
  display: grid;
  gap: 12px;
  border-bottom: 1px solid var(--border);
  padding: 14px 16px;
}

#holder-name {
  font-size: 1.5rem;
  line-height: 1.2;
}

#credential-type {
  font-size: 1.125rem;
}

#validation-label {
  font-size: 1.125rem;
  font-weight: 700;
}

#validation-explanation {
  font-size: 0.8125rem;
  font-weight: 400;
}

#fields {
  display: grid;
  grid-template-columns: auto auto;
  gap: 10px 12px;
}

dt,
label,
#stop-title {
  color: var(--supporting);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 1px;
  text-transform: uppercase;
}

dd {
  font-size: 1.125rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

@media (max-width: 359px) {
  #credential-type,
  dd {
    font-size: 1rem;
  }
}

#checked-at {
  padding: 8px 16px;
  color: var(--supporting);
  font-size: 0.8125rem;
}

#controls {
  display: grid;
  gap: 12px;
  min-width: 0;
  border: 0;
  padding: 0;
}

button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-height: 56px;
  border: 2px solid var(--text);
  border-radius: var(--radius);
  background: var(--page);
  padding: 8px 16px;
  color: var(--text);
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 700;
  letter-spacing: 1px;
  text-transform: uppercase;
  cursor: pointer;
  touch-action: manipulation;
}

button:active,
button:disabled {
  opacity: 0.7;
}

button.primary {
  min-height: 64px;
  background: var(--text);
  color: var(--page);
}

button.primary .icon {
  color: var(--teal);
}

#paste-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 4px 8px;
  margin-top: 8px;
}

#paste-form label,
#paste-error {
  grid-column: 1 / -1;
}

#paste-input {
  overflow: hidden;
  border: 2px solid var(--supporting);
  border-radius: var(--radius);
  padding: 15px 12px;
  color: inherit;
  font: inherit;
  resize: none;
}

#paste-input::placeholder {
  color: var(--supporting);
}

#paste-error {
  color: var(--red);
  font-size: 0.9375rem;
  font-weight: 600;
}

#stop,
#stop-results {
  display: grid;
  gap: 8px;
}

#stop {
  margin-top: 12px;
}

#stop h3 {
  font-size: 1rem;
}

#stop ul {
  margin-bottom: 8px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  padding: 0;
}

#stop li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 10px 12px;
  font-size: 0.875rem;
}

#stop li + li {
  border-top: 1px solid var(--border);
}

#stop li p:first-child {
  font-weight: 700;
}

#stop strong {
  flex: none;
  border-radius: 4px;
  padding: 6px 10px;
}

#stop-note {
  color: var(--supporting);
  font-size: 0.8125rem;
  text-align: center;
}

#camera-dialog[open] {
  display: grid;
  grid-template-rows: auto minmax(0, 1fr) auto;
  gap: 16px;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  border: 0;
  background: var(--text);
  padding: 24px 16px;
  color: var(--page);
}

#camera-title {
  font-size: 1.125rem;
  text-align: center;
  text-wrap: balance;
}

#cancel-button {
  outline-color: var(--teal);
}

.camera-preview {
  position: relative;
  overflow: hidden;
  border-radius: var(--radius);
}

.camera-preview::after {
  position: absolute;
  inset: 0;
  width: min(72vw, 48vh);
  height: min(72vw, 48vh);
  margin: auto;
  border: 4px solid var(--teal);
  border-radius: 16px;
  box-shadow: 0 0 0 100vmax rgb(0 0 0 / 40%);
  content: '';
}

#camera-video {
  width: 100%;
  height: 100%;
  object-fit: cover;
}
