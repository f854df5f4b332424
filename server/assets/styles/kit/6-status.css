.tone-neutral {
  --tone: var(--muted);
  --tone-fill: var(--subtle);
}

.tone-brand {
  --tone: var(--primary-text);
  --tone-fill: var(--primary-tint);
}

.theme-rafu .tone-brand {
  --tone-fill: #fde6c3;
}

.tone-success {
  --tone: var(--success);
  --tone-fill: var(--success-fill);
}

.tone-warning {
  --tone: var(--warning);
  --tone-fill: var(--warning-fill);
}

.tone-danger {
  --tone: var(--danger);
  --tone-fill: var(--danger-fill);
}

.tone-info {
  --tone: var(--info);
  --tone-fill: var(--info-fill);
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: var(--radius-field);
  background: var(--tone-fill);
  color: var(--tone);
  font-size: 0.875rem;
}

.notice > .icon {
  margin-top: 2px;
}

.notice > div {
  flex: 1;
}

.notice a {
  font-weight: 700;
}

.badge {
  display: inline-block;
  width: fit-content;
  padding: 3px 10px;
  border-radius: var(--radius-button);
  background: var(--tone-fill);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
  overflow-wrap: normal;
}

.status-hero {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding-block: 28px 8px;
  text-align: center;
}

.status-hero > p {
  max-width: 26rem;
  text-wrap: pretty;
  color: var(--muted);
}

.status-hero h1 {
  text-wrap: balance;
}

/* Moves to the next line whole, and wraps only when it is wider than the page. */
.status-hero strong {
  display: inline-block;
  color: var(--text);
}

.status-icon {
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  margin: 16px 0 28px;
  border-radius: 50%;
  background: var(--tone);
  box-shadow: 0 0 0 16px var(--tone-fill);
  color: var(--page);
}

.tone-brand .status-icon {
  border: 1px solid var(--primary-line);
  background: var(--primary);
  color: var(--on-primary);
}

.status-icon-pulsing {
  animation: pulse 1.1s ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    box-shadow: 0 0 0 24px var(--tone-fill);
  }
}
