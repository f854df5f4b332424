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
  background: var(--panel);
}

.checkout-fields {
  gap: 28px;
}

.checkout-fields section {
  gap: 12px;
}

/* The payment methods' legend is one of the section headings. */
.checkout-fields h2,
.checkout-fields legend {
  color: var(--text);
  font: var(--heading-weight) 1.0625rem/1.2 var(--heading-font);
  letter-spacing: normal;
}

.checkout-fields legend.label {
  margin-bottom: 12px;
}

.checkout-totals {
  gap: 8px;
}

.checkout-totals [open] {
  margin-bottom: 8px;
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

.button-lines .button-amount {
  display: block;
  font-size: 0.875em;
  font-weight: 400;
}

.cash-only,
form:has([value='cod']:checked) .online-only {
  display: none;
}

form:has([value='cod']:checked) .cash-only {
  display: inline;
}

.checkout-heading h1 {
  font-size: 1.375rem;
}

@media (min-width: 900px) {
  .checkout-header {
    max-width: 1100px;
  }
  .checkout {
    display: grid;
    grid-template: auto auto 1fr auto auto / minmax(0, 1fr) 420px;
    align-items: start;
    gap: 0 64px;
    max-width: 1100px;
    padding-block: 8px 72px;
  }
  .checkout-heading {
    grid-column: 1 / -1;
    gap: 16px;
    margin-bottom: 28px;
  }
  .checkout-heading h1 {
    font-size: 2.25rem;
  }
  .checkout-fields {
    grid-area: 2 / 1 / 4;
    gap: 36px;
  }
  .checkout-contact {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .checkout-contact h2 {
    grid-column: 1 / -1;
  }
  .checkout-fields h2,
  .checkout-fields legend {
    font-size: 1.25rem;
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
    background: var(--panel);
  }
  .checkout .action-bar {
    grid-area: 4 / 1;
    margin-top: 24px;
  }
  .checkout-privacy {
    grid-area: 5 / 1;
    padding: 12px 0 0;
  }
}
