.order-steps {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
  padding-block: 8px;
  color: var(--muted);
  font-size: 0.75rem;
  text-align: center;
}

.order-steps li::before {
  content: '';
  display: block;
  height: 6px;
  margin-bottom: 8px;
  border-radius: 3px;
  background: var(--line);
}

.order-steps .step-reached::before {
  background: var(--primary-text);
}

.order-steps [aria-current] {
  color: var(--text);
  font-weight: 600;
}

.order-card {
  padding: 16px;
}

.countdown {
  font-variant-numeric: tabular-nums;
}

/* Text links have their own padding, so they sit closer together than buttons. */
.order-state > .button-text,
.order-actions:has(> .button-text:first-child) {
  margin-top: -8px;
}

@media (min-width: 900px) {
  .order-columns {
    display: grid;
    grid-template: auto 1fr / minmax(0, 1fr) 420px;
    align-items: start;
    gap: 24px 80px;
    max-width: 1020px;
    padding-inline: var(--gutter);
  }
  .order-summary {
    grid-area: 1 / 2 / 3;
    margin-top: 28px;
  }
  .order-columns .order-card {
    display: none;
  }
}
