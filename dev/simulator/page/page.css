* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--color-background);
  color: var(--color-foreground);
  color-scheme: dark;
  font:
    500 15px/21px Montserrat,
    sans-serif;
}

#root {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 372px;
  align-items: start;
}

main,
aside,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}

main,
aside {
  padding: 16px;
}

@media (width > 900px) {
  aside {
    position: sticky;
    top: 0;
    height: 100vh;
    padding-left: 0;
    overflow-y: auto;
  }
}

@media (width <= 900px) {
  #root {
    grid-template-columns: minmax(0, 1fr);
  }
}

h1 {
  font-size: 26px;
  line-height: 32px;
}

h2,
time {
  font-size: 16px;
  font-weight: 600;
  overflow-wrap: anywhere;
}

time {
  color: var(--color-link);
  font-variant-numeric: tabular-nums;
}

code {
  color: var(--color-link);
  overflow-wrap: anywhere;
  user-select: all;
}

[role='alert'] {
  position: sticky;
  top: 8px;
  z-index: 1;
  padding: 12px;
  border-radius: 12px;
  background: var(--color-danger-fill);
  color: var(--color-danger);
}

.card {
  gap: 8px;
  padding: 12px;
  border: 2px solid var(--color-outline);
  border-radius: 12px;
  background: var(--color-surface);
}

.card header,
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.card header h2 {
  flex: 1;
}

.row {
  min-height: 44px;
}

.secondary,
dl,
details {
  font-size: 13px;
  line-height: 18px;
}

.caption {
  display: block;
  font-size: 11px;
  font-weight: 600;
  line-height: 14px;
}

.secondary,
.caption,
dt {
  color: var(--color-muted);
}

dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 2px 12px;
}

dd {
  text-align: right;
}

fieldset,
details {
  min-width: 0;
  padding: 4px 0 0;
  border: 0;
  border-top: 1px solid var(--color-divider);
}

legend {
  padding: 0 8px 0 0;
  color: var(--color-link);
  font-size: 13px;
  overflow-wrap: anywhere;
}

summary {
  padding: 4px 0;
  overflow-wrap: anywhere;
}

.mail-body {
  padding: 8px;
  border-radius: 8px;
  background: var(--color-background);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

button,
input,
select {
  border: 0;
  color: inherit;
  font: inherit;
}

button,
summary,
[role='switch'] {
  cursor: pointer;
}

input,
select,
.buttons button {
  min-width: 0;
  height: 38px;
  padding: 0 10px;
  border-radius: 8px;
  background: var(--color-inset);
  font-size: 13px;
}

.buttons {
  display: flex;
  gap: 8px;
}

.buttons > * {
  flex: auto;
}

.buttons button {
  font-weight: 600;
}

.buttons button:hover {
  filter: brightness(1.2);
}

.buttons .primary {
  background: var(--color-primary);
}

.warning {
  color: var(--color-warning);
}

.danger {
  color: var(--color-danger);
}

[role='switch'] {
  width: 46px;
  height: 26px;
  border-radius: 13px;
  appearance: none;
  background: radial-gradient(circle, var(--color-on-solid) 9.5px, transparent 10.5px) left / 26px
    no-repeat var(--color-track);
  transition: background 120ms;
}

[role='switch']:checked {
  background-color: var(--color-primary);
  background-position: right;
}

::placeholder {
  color: var(--color-muted);
}
