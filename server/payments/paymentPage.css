/* The colours repeat constants/theme.ts, which the server does not import. */
:root {
  color-scheme: dark;
  --page: #07111f;
  --panel: #0d1a2d;
  --inset: #122036;
  --text: #eff6ff;
  --supporting: #7a9bb5;
  --teal: #00d4aa;
  --teal-dark: #00b892;
  --blue-tint: #4da3ff21;
  --red: #f87171;
  --field-border: #56728e;
  --hairline: #ffffff12;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 28rem;
  margin: auto;
  padding: 1rem;
  font:
    0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  color: var(--text);
  background: var(--page);
}

main,
form {
  display: grid;
  gap: 0.75rem;
}

h1 {
  margin-top: 1rem;
  font-size: 1.5rem;
}

.wordmark {
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: 3px;
  text-transform: uppercase;
}

.caption {
  display: block;
  font-size: 0.75rem;
  font-weight: 400;
  color: var(--supporting);
}

.card {
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--panel);
}

ul {
  padding: 0;
}

li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
  padding: 0.75rem 1rem;
  font-weight: 600;
}

li + li {
  border-top: 1px solid var(--hairline);
}

strong {
  font-size: 1.125rem;
  color: var(--teal);
}

form {
  padding: 1rem;
}

.instructions {
  padding: 0.75rem;
  border-radius: 8px;
  font-size: 0.8125rem;
  background: var(--blue-tint);
}

.columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0.75rem;
}

label {
  font-size: 0.8125rem;
  font-weight: 600;
  color: var(--supporting);
}

input {
  width: 100%;
  min-height: 48px;
  margin-top: 0.25rem;
  padding: 0.75rem;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  font-family: inherit;
  /* Safari zooms in on a field whose text is smaller. */
  font-size: 1rem;
  color: var(--text);
  background: var(--inset);
}

input::placeholder {
  color: var(--supporting);
}

input:user-invalid {
  border-color: var(--red);
}

a,
.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  font: inherit;
  font-weight: 700;
  color: var(--teal);
  text-decoration: none;
  cursor: pointer;
}

.button {
  border: 0;
  border-radius: 16px;
  letter-spacing: 1px;
  text-transform: uppercase;
  color: var(--page);
  background: var(--teal) linear-gradient(to right, var(--teal), var(--teal-dark));
}

a:active,
.button:active {
  opacity: 0.75;
}

:focus-visible {
  outline: 2px solid var(--teal);
  outline-offset: 2px;
}
