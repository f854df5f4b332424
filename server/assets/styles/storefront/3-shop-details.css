/* On a short page, the band reaches down to the footer. */
main:has(> .shop-details) {
  display: flex;
  flex-direction: column;
}

.shop-details {
  flex: 1;
  margin-top: 8px;
  padding-block: 36px;
  background: var(--subtle);
}

.shop-details .container {
  display: grid;
  gap: 32px;
}

.shop-details section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.shop-details section > .button {
  align-self: flex-start;
}

.delivery-prices div:not(:last-child) {
  padding-bottom: 8px;
  border-bottom: 1px solid var(--line);
}

.delivery-prices dd {
  font-weight: 600;
}

.subscribe {
  align-self: start;
  padding: 20px;
  border-radius: var(--radius-card);
  background: var(--primary-tint);
}

.shop-details .subscribe {
  background: var(--surface);
}

@media (min-width: 900px) {
  .shop-details {
    padding-block: 48px 64px;
  }
  .shop-details .container {
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    gap: 56px;
  }
  .shop-details section {
    padding-top: 24px;
  }
  .shop-details h2 {
    font-size: 1.375rem;
  }
  .subscribe {
    padding: 24px;
  }
}
