.shop-details {
  display: grid;
  gap: 32px;
  padding-bottom: 40px;
}

.shop-details section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.shop-details section > .button {
  align-self: flex-start;
}

.delivery-prices div {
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

@media (min-width: 900px) {
  .shop-details {
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    gap: 56px;
    padding-bottom: 72px;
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
