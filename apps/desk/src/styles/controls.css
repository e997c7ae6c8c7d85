button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
button:active,
a:active {
  opacity: 0.6;
}
button:disabled {
  cursor: default;
  opacity: 0.5;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 48px;
  min-height: 48px;
  padding: 6px 16px;
  border-radius: var(--radius-button);
  color: var(--blue-text);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}
.button.soft {
  background: var(--blue-soft);
}
.button.plain {
  padding-inline: 8px;
}
.button.primary {
  background: var(--blue-fill);
  color: var(--onFill);
}
.button.danger {
  background: var(--red-soft);
  color: var(--red-text);
}

input,
select,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 10px 12px;
  border: 1px solid var(--gray-icon);
  border-radius: var(--radius-input);
  background: var(--surface);
  font-size: 1rem;
  font-weight: 400;
}
textarea {
  resize: vertical;
}
::placeholder {
  color: var(--textSecondary);
}
[aria-invalid='true'] {
  border-color: var(--red-text);
}
.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}
.field-error {
  color: var(--red-text);
  font-weight: 600;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  cursor: pointer;
}
.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  min-height: 0;
  margin: 0;
  accent-color: var(--blue-fill);
}

summary {
  padding: 12px 0;
  font-weight: 600;
  cursor: pointer;
}
.segments {
  display: flex;
  border-bottom: 1px solid var(--border);
}
.segments button {
  min-height: 48px;
  padding: 0 16px;
  border-bottom: 3px solid transparent;
  color: var(--textSecondary);
  font-weight: 600;
}
.segments [aria-pressed='true'] {
  border-color: var(--blue-icon);
  color: var(--blue-text);
}

dialog {
  width: 560px;
  max-width: 100%;
  max-height: calc(100% - 32px);
  padding: 8px 16px 0;
  border: 1px solid var(--glassBorder);
  border-radius: var(--radius-card);
  background: var(--background);
  color: inherit;
  overscroll-behavior: contain;
  scroll-padding-bottom: 88px;
}
dialog::backdrop {
  background: var(--scrim);
  backdrop-filter: blur(8px);
}
dialog > header.spread {
  flex-wrap: nowrap;
  margin-bottom: 8px;
}
dialog > :is(p, .alert, .menu-group) {
  margin-bottom: 12px;
}
dialog .actions {
  position: sticky;
  bottom: 0;
  padding: 8px 0 max(16px, env(safe-area-inset-bottom));
  background: var(--background);
}

.toast-area {
  position: fixed;
  z-index: 2;
  inset: auto 16px 24px;
  display: flex;
  justify-content: center;
  pointer-events: none;
}
.toast {
  display: flex;
  align-items: center;
  max-width: 560px;
  padding: 4px 0 4px 16px;
  border-radius: var(--radius-button);
  background: var(--green-fill);
  box-shadow: var(--shadow);
  color: var(--onFill);
  font-size: 0.875rem;
  font-weight: 600;
}
.toast.error {
  background: var(--red-fill);
}
.toast .button {
  flex: none;
  color: inherit;
  pointer-events: auto;
}

@media (width < 860px) {
  dialog {
    margin-bottom: 0;
    border-bottom: 0;
    border-radius: var(--radius-card) var(--radius-card) 0 0;
  }
  .actions .primary {
    flex-grow: 1;
  }
  .toast-area {
    bottom: 88px;
  }
}
