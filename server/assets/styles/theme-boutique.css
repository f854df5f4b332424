@font-face {
  font-family: 'DM Serif Display';
  font-display: swap;
  src: url('dm-serif-display-latin-ext-400-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1E9F;
}

/* The typeface has no ĩ or ũ, so the browser composes them from this file's letters and tilde. */
@font-face {
  font-family: 'DM Serif Display';
  font-display: swap;
  src: url('dm-serif-display-latin-400-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0128-0129, U+0131, U+0168-0169, U+0303, U+2000-206F;
}

.theme-boutique {
  --page: #faf7f0;
  --surface: #fffdf9;
  --subtle: #f1ebdf;
  --text: #1c1917;
  --muted: #57534e;
  --line: #e3dbcb;
  --field-line: #8f877b;
  --radius-card: 4px;
  --radius-field: 4px;
  --radius-button: 2px;
  --heading-font: 'DM Serif Display', Georgia, serif;
  --heading-weight: 400;
}

h1,
h2,
.brand {
  letter-spacing: 0;
}

h1 {
  font-size: 2rem;
}

h2 {
  font-size: 1.5rem;
}

.brand {
  font: 400 1.5rem/1.5 var(--heading-font);
}

.button:not(.button-text) {
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

/* The name is centred between search and cart. */
.shop-header .brand {
  flex: 1;
  justify-content: center;
  margin: 0;
}

.shop-header .header-actions {
  display: contents;
}

.shop-header .icon-button:first-child {
  order: -1;
  margin-left: -10px;
}

.shop-header .logo {
  width: 30px;
  height: 30px;
}

.shop-header span.logo {
  display: none;
}

.hero-media {
  height: 150px;
}

.hero-pattern {
  max-height: 14vh;
}

.hero-text {
  max-width: 1000px;
  padding-top: 24px;
  text-align: center;
}

.hero h1 {
  line-height: 1.12;
  text-wrap: balance;
}

.hero-tagline {
  margin-top: 12px;
  color: var(--muted);
  font-size: 0.75rem;
  letter-spacing: 0.16em;
  text-transform: uppercase;
}

.hero-text::after {
  content: '';
  display: block;
  width: 40px;
  height: 2px;
  margin: 16px auto 0;
  background: var(--accent);
}

.toolbar .tabs {
  justify-content: safe center;
}

.toolbar .chip,
.search-form .input {
  border-color: transparent;
  background: none;
}

.toolbar .chip[aria-current],
.search-form .input {
  border-bottom-color: var(--text);
  border-radius: 0;
  background: none;
  color: var(--text);
}

.product .subscribe {
  background: var(--subtle);
}

.checkout-heading h1 {
  font-size: clamp(1.75rem, 4vw, 2.5rem);
}

.checkout-fields h2,
.checkout-fields legend {
  font-size: 1.25rem;
}

.card-photo {
  border-radius: 999px 999px 0 0;
}

.card-text,
.related-products h2 {
  text-align: center;
}

.card-price {
  font-size: 0.875rem;
  font-weight: 600;
}

.card-badge {
  inset: auto 0 0;
  padding: 6px;
  border-radius: 0;
  text-align: center;
}

.product-title h1 {
  font-size: 1.75rem;
}

.product-price {
  font-size: 1.25rem;
  font-weight: 600;
}

@media (max-width: 359px) {
  .action-bar .button {
    padding-inline: 10px;
    letter-spacing: 0.02em;
  }
}

@media (min-width: 900px) {
  .toolbar .tabs {
    justify-content: flex-start;
  }
  .brand {
    font-size: 2rem;
  }
  .shop-header .logo {
    width: 40px;
    height: 40px;
  }
  .hero-media {
    height: 260px;
  }
  .hero-text {
    padding-top: 44px;
  }
  .hero h1 {
    font-size: 3.25rem;
  }
  .hero-tagline {
    font-size: 0.8125rem;
  }
  .catalog .product-grid {
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 56px 40px;
  }
  .catalog .product-card:only-child {
    grid-column: 2;
  }
  .card-name {
    font: 400 1.375rem/1.3 var(--heading-font);
  }
  .gallery-track {
    border-radius: 999px 999px 0 0;
  }
  .product-details {
    padding-top: 56px;
  }
  .product-title h1 {
    font-size: 2.75rem;
  }
  .shop-details h2,
  .related-products h2 {
    font-size: 1.75rem;
  }
}
