.cart {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 600px;
  padding-block: 8px 24px;
}

.cart .item-list {
  gap: 16px;
}

.cart-line {
  align-items: flex-start;
  gap: 14px;
  padding-bottom: 16px;
  border-bottom: 1px solid var(--line);
}

.cart-line .thumbnail {
  width: 84px;
  height: 105px;
}

.cart-line .item-body {
  align-items: baseline;
}

.cart-line .item-text {
  flex-basis: 100%;
}

.cart-line .item-title {
  text-decoration: none;
}

.cart-line .item-title:hover {
  text-decoration: underline;
}

.cart-controls {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  margin-top: 8px;
}

.cart-controls > .icon-button {
  margin-right: -12px;
  color: var(--muted);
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

.cart-summary .amount-total {
  padding: 0;
  border: 0;
}

@media (min-width: 900px) {
  .cart {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 400px;
    align-items: start;
    gap: 24px 72px;
    max-width: 1280px;
    padding-block: 16px 72px;
  }
  .cart h1 {
    grid-column: 1 / -1;
    font-size: 2.25rem;
  }
  .cart .item-list {
    gap: 24px;
  }
  .cart-line {
    gap: 24px;
    padding-bottom: 24px;
  }
  .cart-line .thumbnail {
    width: 112px;
    height: 140px;
  }
  .cart-line .item-text {
    flex-basis: 0;
  }
  .cart-line .item-title,
  .cart-line .item-amount {
    font-size: 1.0625rem;
  }
  .cart-controls {
    justify-content: flex-start;
    gap: 8px;
    margin-top: 14px;
  }
  .cart-summary {
    position: sticky;
    top: 24px;
    padding: 24px 24px 16px;
    border-radius: var(--radius-card);
    background: var(--panel);
  }
}
