/* The --primary and --accent properties come from the html element's style attribute. */
:root {
  --page: #fff;
  --surface: #fff;
  --subtle: #f3f4f6;
  --panel: var(--subtle);
  --text: #0a0a0a;
  --muted: #4b5563;
  --line: #e5e7eb;
  --field-line: #8b929e;
  --success: #166534;
  --success-fill: #dcfce7;
  --warning: #92400e;
  --warning-fill: #fef3c7;
  --danger: #b91c1c;
  --danger-fill: #fee2e2;
  --info: #1d4ed8;
  --info-fill: #dbeafe;
  --radius-card: 16px;
  --radius-field: 12px;
  --radius-button: 999px;
  --gutter: 16px;
  --font: 'Be Vietnam Pro', 'Be Vietnam Pro Fallback', system-ui, sans-serif;
  --heading-font: var(--font);
  --heading-weight: 700;
}

@media (min-width: 900px) {
  :root {
    --gutter: 40px;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
}

html {
  -webkit-text-size-adjust: 100%;
  scroll-padding: 24px 0 112px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 400 1rem/1.5 var(--font);
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}

h1,
h2,
p,
ul,
ol,
dl,
dd,
fieldset {
  margin: 0;
}

ul,
ol,
fieldset,
legend {
  padding: 0;
  list-style: none;
}

fieldset {
  min-width: 0;
  border: 0;
}

h1,
h2 {
  font-family: var(--heading-font);
  font-weight: var(--heading-weight);
  line-height: 1.2;
  letter-spacing: -0.015em;
}

h1 {
  font-size: 1.625rem;
}

h2 {
  font-size: 1.125rem;
}

a {
  color: inherit;
  text-underline-offset: 3px;
}

img {
  display: block;
  max-width: 100%;
  object-fit: cover;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

summary {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

[hidden] {
  display: none !important;
}

.icon {
  flex: none;
}

.muted {
  color: var(--muted);
}

.small {
  font-size: 0.875rem;
}

.centered {
  text-align: center;
}

.multiline {
  white-space: pre-line;
}

.link {
  color: var(--primary-text);
  font-weight: 600;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (scripting: none) {
  .script-only {
    display: none;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
