.sign-in {
  width: 420px;
  max-width: calc(100% - 32px);
  margin: 10vh auto;
  padding: 24px;
}
.sign-in img {
  width: 56px;
  border-radius: 13px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  gap: 16px;
}
.total {
  font-size: min(2.5rem, 12vw);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 1.1;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(8rem, 40%), 1fr));
  gap: 12px;
}
.tiles > * {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  justify-content: space-between;
  gap: 10px;
  color: inherit;
  font-weight: 600;
  line-height: 1.25;
  text-align: left;
  text-decoration: none;
}
.tiles svg {
  font-size: 22px;
}
.tiles .red svg {
  color: var(--red-icon);
}
.tiles .blue svg {
  color: var(--blue-icon);
}
.tiles .orange svg {
  color: var(--orange-icon);
}
.tiles .indigo svg {
  color: var(--indigo-icon);
}

dl > div {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  padding: 8px 0;
  border-top: 1px solid var(--border);
  font-size: 0.9375rem;
}
dt {
  flex: 0 1 13rem;
  color: var(--textSecondary);
}
dd {
  flex: 1 1 12rem;
  white-space: pre-line;
}
.steps {
  padding-left: 24px;
  line-height: 2.2;
  svg {
    color: var(--green-text);
  }
}

.changes > * {
  border-top: 1px solid var(--border);
}
.changes > p {
  padding: 12px 0 12px 16px;
  font-weight: 600;
}
.changes ul {
  padding-bottom: 12px;
  font-size: 0.875rem;
}

.drop-zone {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  padding: 28px 16px;
  border: 2px dashed var(--blue-icon);
  border-radius: var(--radius-card);
  background: var(--blue-soft);
  text-align: center;
}
.drop-zone:focus-within {
  border-style: solid;
}
.drop-zone svg {
  margin-bottom: 8px;
  color: var(--blue-text);
  font-size: 28px;
}
.drop-zone input {
  position: absolute;
  inset: 0;
  height: 100%;
  cursor: pointer;
  opacity: 0;
}
.progress {
  position: sticky;
  z-index: 1;
  top: 57px;
  padding: 8px 0;
  background: var(--background);
  font-size: 0.875rem;
}
.progress progress {
  width: 100%;
  accent-color: var(--blue-icon);
}
.mapping {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(12rem, 100%), 1fr));
  gap: 12px;
  padding-bottom: 16px;
}
.paged-list .alert + .alert {
  margin-top: 8px;
}

.plan-tools {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  select {
    flex: 1 1 14rem;
  }
}
.plan-frame {
  max-height: 72vh;
  overflow: auto;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--ground);
}
.plan-canvas {
  position: relative;
  cursor: pointer;
  user-select: none;
  svg {
    display: block;
  }
}
.plan-handle {
  position: absolute;
  width: 48px;
  height: 48px;
  border: 3px solid var(--blue-icon);
  border-radius: 50%;
  background: var(--blue-soft);
  cursor: grab;
  touch-action: none;
  translate: -50% -50%;
}
