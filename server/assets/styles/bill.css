.bill-hero {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding-block: 20px 8px;
  text-align: center;
}

.bill-title {
  display: block;
  margin-bottom: 4px;
  color: var(--muted);
  font: 500 0.9375rem/1.5 var(--font);
  letter-spacing: 0;
}

.bill-total {
  font-size: clamp(1.75rem, 10vw, 2.5rem);
}

.bill-hero .badge {
  padding: 5px 14px;
  font-size: 0.8125rem;
}
