.checkout-header {
  position: relative;
  justify-content: center;
}

.checkout-header .icon-button {
  position: absolute;
  left: calc(var(--gutter) - 10px);
}

.checkout-header .brand {
  max-width: calc(100% - 80px);
  margin: 0;
}

.checkout {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 600px;
}

.checkout-items {
  margin-inline: -16px;
  padding: 14px 16px;
  background: var(--subtle);
}

.checkout-fields {
  gap: 14px;
}

.checkout-heading {
  margin-bottom: -6px;
}

.checkout-privacy {
  padding-bottom: 24px;
}

.button-amount {
  white-space: nowrap;
}

.checkout .checkbox {
  margin-top: 8px;
}

.cash-only,
form:has([value='cod']:checked) .online-only {
  display: none;
}

form:has([value='cod']:checked) .cash-only {
  display: inline;
}

.checkout-heading h1 {
  font-size: 1.25rem;
}

.cart-line {
  align-items: flex-start;
  padding-bottom: 16px;
  border-bottom: 1px solid var(--line);
}

.cart-line .thumbnail {
  width: 76px;
  height: 95px;
}

.cart-line .item-title {
  text-decoration: none;
}

.cart-controls {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-top: 6px;
}

.stepper {
  display: flex;
  align-items: center;
  border: 1px solid var(--line);
  border-radius: var(--radius-button);
  background: var(--surface);
  font-weight: 600;
}

.stepper span {
  min-width: 20px;
  text-align: center;
}

.cart {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 600px;
  padding-block: 8px 24px;
}

.cart-summary .amount-total {
  padding: 0;
  border: 0;
}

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

@media (min-width: 900px) {
  .checkout,
  .cart {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 420px;
    align-items: start;
    gap: 0 64px;
    max-width: 1100px;
    padding-block: 8px 72px;
  }
  .checkout {
    grid-template-rows: auto auto 1fr auto auto;
  }
  .checkout-heading,
  .cart > h1 {
    grid-column: 1 / -1;
    margin-bottom: 20px;
  }
  .checkout-fields {
    grid-area: 2 / 1 / 4;
    gap: 18px;
  }
  .checkout-items {
    grid-area: 2 / 2;
    margin: 0;
    padding: 24px 24px 12px;
    border-radius: var(--radius-card) var(--radius-card) 0 0;
  }
  .checkout-totals {
    grid-area: 3 / 2;
    padding: 0 24px 24px;
    border-radius: 0 0 var(--radius-card) var(--radius-card);
    background: var(--subtle);
  }
  .checkout .action-bar {
    grid-area: 4 / 1;
    margin-top: 24px;
  }
  .checkout-privacy {
    grid-area: 5 / 1;
    padding: 12px 0 0;
  }
  .checkout-heading h1,
  .cart h1 {
    font-size: 2.25rem;
  }
  .cart-line .thumbnail {
    width: 104px;
    height: 130px;
  }
  .cart-summary {
    padding: 24px;
    border-radius: var(--radius-card);
    background: var(--subtle);
  }
}
