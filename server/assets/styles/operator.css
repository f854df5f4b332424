.console {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
}

.console h2 {
  font-size: 1rem;
}

.console-navigation {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 4px;
  padding: 4px;
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.console-navigation a {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-height: 58px;
  border-radius: var(--radius-field);
  font-size: 0.75rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.console-navigation a:hover,
a.console-row:hover {
  background: var(--page);
}

.console-navigation a[aria-current] {
  background: var(--primary);
  color: var(--on-primary);
}

.console-count {
  position: absolute;
  top: 5px;
  left: calc(50% + 12px);
  min-width: 20px;
  padding: 0 6px;
  border-radius: 10px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.75rem;
  line-height: 20px;
}

.card.console-list {
  overflow: hidden;
  padding: 0;
  list-style: none;
}

.console-list li + li {
  border-top: 1px solid var(--line);
}

.console-row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 16px;
  text-decoration: none;
  outline-offset: -3px;
}

.console-entry {
  flex-direction: column;
  align-items: start;
  gap: 6px;
}

.console-details {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
}

.console-row > .icon {
  margin-inline: -4px;
  color: var(--muted);
}

.card.console-empty {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding-block: 56px;
  color: var(--muted);
  text-align: center;
}

.console-empty .icon {
  box-sizing: content-box;
  padding: 18px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary-text);
}

.console-row time {
  white-space: nowrap;
}

.console .button-danger {
  background: var(--danger-fill);
}

.console-record {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

/* A long value moves under its label, so that neither breaks inside a word. */
.console .amount-list div {
  flex-wrap: wrap;
  gap: 0 16px;
}

.console .amount-list dd {
  max-width: 100%;
  margin-left: auto;
}

.console-steps {
  display: grid;
  gap: 16px;
  margin: 0;
  padding-left: 20px;
  list-style: decimal;
}

.console-steps li::marker {
  color: var(--muted);
  font-weight: 600;
}

.card.console-document {
  padding: 8px;
}

.console-document img {
  width: 100%;
  aspect-ratio: 1.586;
  border-radius: var(--radius-field);
  background: var(--page);
  object-fit: contain;
}

@media (min-width: 900px) {
  .console {
    grid-template-columns: 220px minmax(0, 1fr);
    align-items: start;
    gap: 32px;
  }
  .console-navigation {
    position: sticky;
    top: 16px;
    grid-template-columns: 1fr;
    padding: 8px;
  }
  .console-navigation a {
    flex-direction: row;
    justify-content: start;
    gap: 12px;
    min-height: 44px;
    padding-inline: 12px;
    font-size: 0.9375rem;
  }
  .console-count {
    position: static;
    margin-left: auto;
  }
  .console-row {
    padding: 16px 24px;
  }
  .console-entry {
    flex-direction: row;
    align-items: center;
    gap: 12px;
  }
  .console-record {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }
}
