/* The variables come from the guide's tokens, through useThemeVariables. */
* {
  box-sizing: border-box;
  min-width: 0;
}
html {
  scroll-padding: 72px 0 96px;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2,
p,
dl,
dd,
ul,
ol {
  margin: 0;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.5px;
}
h2 {
  font-size: 1.125rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
a {
  color: var(--blue-text);
}
small,
.secondary {
  color: var(--textSecondary);
  font-size: 0.875rem;
  font-weight: 400;
}
code {
  padding: 12px;
  border-radius: var(--radius-input);
  background: var(--surface);
}
:focus-visible {
  outline: 2px solid var(--blue-icon);
  outline-offset: 2px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.wrap,
.spread,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.spread {
  justify-content: space-between;
}
.actions {
  justify-content: flex-end;
}
.actions .alert {
  flex-basis: 100%;
}
.empty {
  padding: 48px 16px;
  color: var(--textSecondary);
  text-align: center;
}

.card {
  padding: 16px;
  border: 1px solid var(--glassBorder);
  border-radius: var(--radius-card);
  background: var(--glassOpaque);
  box-shadow: var(--shadow);
}
.card.stack {
  gap: 12px;
}
.badge {
  padding: 3px 8px;
  border-radius: var(--radius-badge);
  background: var(--orange-soft);
  color: var(--orange-text);
  font-size: 0.8125rem;
  font-weight: 600;
}

.alert {
  display: flex;
  align-items: baseline;
  gap: 8px;
  padding: 12px;
  border-radius: var(--radius-badge);
  color: var(--text);
  font-size: 0.875rem;
  text-align: left;
}
.alert.info {
  background: var(--blue-soft);
  svg {
    color: var(--blue-text);
  }
}
.alert.warning {
  background: var(--orange-soft);
  svg {
    color: var(--orange-text);
  }
}
.alert.error {
  background: var(--red-soft);
  svg {
    color: var(--red-text);
  }
}
.alert svg {
  flex: none;
  translate: 0 2px;
}

.list-count {
  padding: 8px 0;
  color: var(--textSecondary);
  font-size: 0.8125rem;
  font-weight: 600;
}
.virtual-list {
  position: relative;
  padding: 0;
  list-style: none;
}
.virtual-list li {
  position: absolute;
  width: 100%;
  border-top: 1px solid var(--border);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 4px 12px;
  width: 100%;
  min-height: 63px;
  padding: 8px 0;
  text-align: left;
}
button.row:hover {
  background: var(--surface);
  box-shadow:
    -8px 0 var(--surface),
    8px 0 var(--surface);
}
.row-text {
  display: flex;
  flex: 1 1 9rem;
  flex-direction: column;
}
.row-value {
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}
