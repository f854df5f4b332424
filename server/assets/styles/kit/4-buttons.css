.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 22px;
  border: 1.5px solid transparent;
  border-radius: var(--radius-button);
  background: none;
  font-weight: 700;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
  transition:
    transform 0.12s,
    opacity 0.12s;
}

.button:hover {
  opacity: 0.9;
}

.button:active,
.chip:active {
  transform: scale(0.97);
}

.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}

.button-primary {
  border-color: var(--primary-line);
  background: var(--primary);
  color: var(--on-primary);
}

.button-secondary {
  border-color: var(--primary-text);
  color: var(--primary-text);
}

.button-success {
  background: #166534;
  color: #fff;
}

.button-danger {
  color: var(--danger);
}

.button-text {
  min-height: 44px;
  padding-inline: 8px;
  color: var(--primary-text);
  font-weight: 600;
  text-decoration: underline;
  text-underline-offset: 3px;
}

.button-small {
  min-height: 44px;
  padding-inline: 18px;
  font-size: 0.875rem;
}

.button[aria-busy='true'] .icon {
  display: none;
}

.button[aria-busy='true']::before {
  content: '';
  flex: none;
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.7s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

.back-link {
  display: flex;
  align-items: center;
  gap: 4px;
  width: fit-content;
  min-height: 44px;
  margin: -12px 0 -12px -4px;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 52px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--line);
  border-radius: var(--radius-button);
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
  transition: transform 0.12s;
}

.chip:hover {
  border-color: var(--text);
}

.chip[aria-current] {
  border-color: var(--text);
  background: var(--text);
  color: var(--page);
}

.action-bar {
  position: sticky;
  bottom: 0;
  z-index: 2;
  display: flex;
  gap: 8px;
  margin-inline: -16px;
  padding: 12px 16px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--line);
  background: var(--page);
}

.action-bar .button {
  flex: 1 1 auto;
  padding-inline: 16px;
}

.action-bar .button-primary {
  flex-grow: 3;
}

@media (min-width: 900px) {
  .action-bar {
    position: static;
    margin: 0;
    padding: 0;
    border: 0;
    background: none;
  }
}
