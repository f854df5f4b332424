main {
  flex: 1;
}

.container {
  width: 100%;
  max-width: 1280px;
  margin-inline: auto;
  padding-inline: var(--gutter);
}

.container-narrow {
  max-width: 520px;
  padding: 8px 16px 40px;
}

.container-wide {
  padding-block: 16px 48px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.stack-tight {
  gap: 8px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.row-between {
  justify-content: space-between;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(260px, 100%), 1fr));
  gap: 16px;
}

.card {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.card-filled {
  border-color: transparent;
  background: var(--subtle);
}

.site-header {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 68px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 0;
  min-height: 44px;
  margin-right: auto;
  font-size: 1.0625rem;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
}

.brand-name {
  overflow: hidden;
  text-overflow: ellipsis;
}

.logo {
  display: grid;
  flex: none;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 50%;
}

span.logo {
  border: 1px solid var(--primary-line);
  background: var(--primary);
  color: var(--on-primary);
  font: 700 0.875rem/1 var(--font);
  letter-spacing: 0;
}

.header-actions {
  display: flex;
  flex: none;
  align-items: center;
  gap: 4px;
}

.icon-button {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: pointer;
}

.icon-button:hover:not(:disabled),
.icon-button:active:not(:disabled) {
  background: var(--subtle);
}

.icon-button:disabled {
  opacity: 0.35;
  cursor: default;
}

.header-actions .icon-button:last-child {
  margin-right: -10px;
}

.count {
  position: absolute;
  top: 2px;
  right: 0;
  min-width: 20px;
  padding: 0 5px;
  border-radius: 10px;
  background: var(--accent);
  box-shadow: 0 0 0 1px var(--accent-line);
  color: var(--on-accent);
  font-size: 0.75rem;
  font-weight: 700;
  line-height: 20px;
  text-align: center;
}

.site-footer {
  border-top: 1px solid var(--line);
  color: var(--muted);
  font-size: 0.8125rem;
}

.site-footer .container {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 24px;
  padding-block: 10px;
}

.footer-links {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 20px;
}

.site-footer nav,
.site-footer a {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  text-decoration: none;
}

.site-footer a:hover {
  text-decoration: underline;
}

.site-footer nav a {
  padding-inline: 4px;
}

.site-footer [aria-current] {
  color: var(--text);
  font-weight: 600;
}

.tabs {
  display: flex;
  gap: 8px;
  overflow-x: auto;
}

.theme-rafu {
  --page: #f0f2f5;
  --subtle: #e7e9ee;
  --line: #dfe2e7;
}

@media (min-width: 600px) {
  .site-footer .container {
    justify-content: space-between;
  }
}

@media (min-width: 900px) {
  .site-header {
    min-height: 88px;
  }
  .brand {
    gap: 12px;
    font-size: 1.25rem;
  }
  .logo {
    width: 44px;
    height: 44px;
  }
  .container-narrow {
    padding-block: 24px 72px;
  }
  .card {
    padding: 24px;
  }
}
