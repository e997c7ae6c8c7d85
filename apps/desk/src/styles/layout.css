.desk {
  display: grid;
  grid-template-columns: 15rem 1fr;
}
.top-bar {
  position: sticky;
  z-index: 1;
  top: 0;
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 8px;
  min-height: 56px;
  padding: 0 8px 0 16px;
  border-bottom: 1px solid var(--border);
  background: var(--glassOpaque);
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 48px;
  margin-right: auto;
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}
.brand img {
  width: 30px;
  border-radius: 7px;
}
.username {
  color: var(--textSecondary);
  font-size: 0.875rem;
}
.desk main {
  width: 100%;
  max-width: 1040px;
  margin: 0 auto;
  padding: 24px 32px 96px;
  outline: none;
}
.page-header p {
  margin-top: 4px;
}

.side-menu {
  position: sticky;
  top: 57px;
  height: calc(100vh - 57px);
  padding: 0 8px 16px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
}
.menu-group p {
  grid-column: 1 / -1;
  padding: 14px 12px 4px;
  color: var(--textSecondary);
  font-size: 0.8125rem;
  font-weight: 600;
}
.menu-group a {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 36px;
  padding: 0 12px;
  border-radius: var(--radius-input);
  color: inherit;
  font-size: 0.9375rem;
  text-decoration: none;
}
.menu-group svg {
  flex: none;
  color: var(--blue-text);
}
.menu-group a:hover {
  background: var(--surface);
}
.menu-group a.active,
.bottom-bar a.active {
  background: var(--blue-soft);
  color: var(--blue-text);
  font-weight: 600;
}
dialog .menu-group {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
  a {
    min-height: 48px;
  }
}

.bottom-bar {
  position: fixed;
  z-index: 1;
  inset: auto 8px max(8px, env(safe-area-inset-bottom));
  display: none;
  padding: 4px;
  border: 1px solid var(--glassBorder);
  border-radius: var(--radius-pill);
  background: var(--glassOpaque);
  box-shadow: var(--shadow);
}
.bottom-bar > * {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 3px;
  min-height: 52px;
  border-radius: var(--radius-pill);
  color: var(--textSecondary);
  font-size: 12px;
  font-weight: 600;
  text-decoration: none;
}
.bottom-bar svg {
  font-size: 18px;
}

@media (width < 860px) {
  .desk {
    display: block;
  }
  .desk main {
    padding: 16px 16px 112px;
  }
  .side-menu,
  .username {
    display: none;
  }
  .bottom-bar {
    display: flex;
  }
}
