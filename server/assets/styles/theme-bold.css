.theme-bold {
  color-scheme: dark;
  --page: #0a0a0a;
  --surface: #141415;
  --subtle: #1c1c1e;
  --text: #fafafa;
  --muted: #a1a7b3;
  --line: #38383a;
  --field-line: #74747c;
  --success: #86efac;
  --success-fill: #10301c;
  --warning: #fcd34d;
  --warning-fill: #3a2a0e;
  --danger: #fca5a5;
  --danger-fill: #3f1515;
  --info: #93c5fd;
  --info-fill: #14254a;
  --radius-card: 4px;
  --radius-field: 4px;
  --radius-button: 4px;
}

h1,
h2 {
  letter-spacing: -0.03em;
}

h2 {
  font-size: 1.5rem;
}

.brand,
.button:not(.button-text) {
  text-transform: uppercase;
}

.brand {
  font-size: 1rem;
}

.button {
  font-size: 0.9375rem;
}

.hero {
  display: grid;
  gap: 16px;
  padding-top: 8px;
}

.hero h1 {
  font-size: clamp(2rem, 10vw, 3.5rem);
  line-height: 1.04;
  letter-spacing: -0.04em;
}

.hero h1.long-headline {
  font-size: clamp(1.75rem, 5.5vw, 4rem);
}

.hero h1 span {
  display: block;
  color: var(--primary-text);
}

.hero-media {
  order: 1;
  height: 92px;
  border-radius: 4px;
}

.hero-pattern {
  background: var(--accent);
  box-shadow: none;
  color: var(--primary);
  --on-primary: var(--on-accent);
}

.subscribe {
  border-top: 6px solid var(--accent);
}

.product .subscribe {
  background: var(--subtle);
}

.catalog .product-grid {
  grid-template-columns: minmax(0, 1fr);
  gap: 28px;
}

.card-text {
  position: relative;
  grid-template-columns: minmax(0, 1fr) auto;
  column-gap: 12px;
  align-items: baseline;
  padding-top: 12px;
}

.card-name {
  font-size: 1.0625rem;
  font-weight: 700;
}

.card-number {
  grid-area: 1 / 2;
  color: var(--muted);
  font-weight: 700;
}

.card-detail {
  grid-column: 1 / -1;
}

.card-price {
  position: absolute;
  bottom: calc(100% + 12px);
  left: 12px;
  padding: 7px 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1.0625rem;
}

.card-badge {
  inset: 12px 12px auto auto;
  text-transform: uppercase;
}

.related-products .card-number {
  display: none;
}

.related-products .card-name,
.related-products .card-price {
  font-size: 0.875rem;
}

.product-title h1 {
  font-size: 1.875rem;
  line-height: 1.08;
}

.product-price {
  color: var(--primary-text);
}

@media (min-width: 600px) {
  .catalog .product-grid {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

@media (min-width: 900px) {
  .brand {
    font-size: 1.25rem;
  }
  .hero {
    gap: 36px;
    padding-top: 28px;
  }
  .hero h1 {
    font-size: 6rem;
    line-height: 0.98;
  }
  .hero-media {
    height: 180px;
  }
  .catalog .product-grid {
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 44px 20px;
  }
  .product-title h1 {
    font-size: 3.25rem;
  }
  .product-price,
  .shop-details h2,
  .related-products h2 {
    font-size: 2rem;
  }
}
