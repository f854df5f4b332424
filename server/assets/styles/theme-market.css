.theme-market {
  --page: #f3f4f6;
  --subtle: #e8eaee;
  --panel: var(--surface);
  --line: #dcdfe4;
}

.hero > .hero-media {
  height: 132px;
}

.market-card {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 12px 0;
  margin-top: -48px;
  padding: 16px;
  border-radius: var(--radius-card);
  background: var(--surface);
}

.market-card > .search-form,
.market-card > .highlights {
  grid-column: 1 / -1;
}

.market-card > .icon-button {
  margin-right: -8px;
}

.market-identity {
  display: flex;
  align-items: center;
  gap: 12px;
}

.market-identity .hero-text {
  flex: 1;
}

.market-identity .logo {
  width: 56px;
  height: 56px;
  border-radius: 14px;
  font-size: 1.25rem;
}

.hero h1 {
  font-size: 1.1875rem;
}

.hero-tagline {
  margin-top: 2px;
  color: var(--muted);
  font-size: 0.8125rem;
  line-height: 1.35;
}

.market-card .search-form .input {
  background: var(--page);
}

.market-card .highlights {
  padding: 0;
}

.catalog {
  gap: 10px;
  padding-top: 10px;
}

.product-grid {
  grid-template-columns: repeat(auto-fill, minmax(min(340px, 100%), 1fr));
  gap: 8px;
}

.product-card {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 12px 8px 8px;
  border-radius: var(--radius-card);
  background: var(--surface);
}

.product-link {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 0;
}

.card-photo {
  flex: none;
  width: 88px;
  aspect-ratio: 1;
}

.card-text {
  padding: 0;
}

.card-price {
  font-size: 1rem;
}

.card-badge {
  inset: auto 0 0;
  padding: 2px;
  border-radius: 0;
  text-align: center;
}

.empty-catalog {
  background: var(--surface);
}

.shop-details {
  margin-top: -24px;
  padding-top: 0;
  background: none;
}

.shop-details .container {
  gap: 8px;
}

.shop-details section {
  padding: 20px;
  border-radius: var(--radius-card);
  background: var(--surface);
}

.product-details {
  position: relative;
  margin-inline: -16px;
  padding: 20px 16px 8px;
  border-radius: 24px;
  background: var(--surface);
  --page: var(--surface);
}

.product {
  gap: 8px;
  padding-bottom: 20px;
}

/* Leaves room for a price on one line. */
@media (max-width: 349px) {
  .card-photo {
    width: 64px;
  }
  .product-link {
    gap: 8px;
  }
  .product-card .button {
    padding-inline: 12px;
  }
}

@media (min-width: 900px) {
  .hero > .hero-media {
    height: 240px;
  }
  .market-card {
    grid-template-columns: minmax(0, 1fr) 360px auto;
    gap: 16px;
    margin-top: -72px;
    padding: 24px;
  }
  .market-card > .search-form {
    grid-area: 1 / 2;
  }
  .market-identity {
    gap: 20px;
  }
  .market-identity .logo {
    width: 84px;
    height: 84px;
    border-radius: 20px;
    font-size: 1.75rem;
  }
  .hero h1 {
    font-size: 2rem;
  }
  .hero-tagline {
    font-size: 1rem;
  }
  .catalog {
    gap: 16px;
    padding-block: 16px 40px;
  }
  .product-grid,
  .shop-details .container {
    gap: 12px;
  }
  .product-card:only-child {
    grid-column: 1 / -1;
  }
  .related-products .product-grid {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .card-photo {
    width: 116px;
  }
  .shop-details section {
    align-self: stretch;
    padding: 24px;
  }
  .product {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 24px;
  }
  .product-details {
    align-self: stretch;
    margin: 0;
    padding: 32px;
    border-radius: var(--radius-card);
  }
}
