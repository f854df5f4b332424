.product {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding-bottom: 32px;
}

.gallery {
  min-width: 0;
  margin-inline: -16px;
}

.gallery-track {
  display: flex;
  overflow-x: auto;
  scroll-behavior: smooth;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.gallery-slide {
  display: grid;
  flex: none;
  place-items: center;
  width: 100%;
  aspect-ratio: 4 / 5;
  max-height: 54vh;
  overflow: hidden;
  background: var(--subtle);
  color: var(--muted);
  scroll-margin-top: 100vh;
  outline-offset: -4px;
  scroll-snap-align: center;
  position: relative;
}

a.gallery-slide {
  cursor: zoom-in;
}

.gallery-slide img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

/* On a phone they overlay the photo, which keeps the price on the first screen. */
.gallery-thumbnails {
  position: relative;
  display: flex;
  gap: 8px;
  max-width: fit-content;
  margin-top: -60px;
  padding: 4px 16px 12px;
  overflow-x: auto;
  scrollbar-width: none;
}

.gallery-thumbnails .thumbnail {
  width: 44px;
  height: 44px;
  border: 2px solid var(--page);
}

.gallery-thumbnails a {
  flex: none;
  border-radius: var(--radius-field);
}

.gallery-thumbnails [aria-current] {
  outline: 2px solid var(--primary-text);
  outline-offset: 1px;
}

.product-title {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
}

.product-title h1 {
  font-size: 1.375rem;
}

.item-number {
  flex: none;
  color: var(--muted);
  font-size: 0.8125rem;
}

.product-price {
  margin-top: 2px;
  font-size: 1.5rem;
  font-weight: 700;
}

.pill {
  position: relative;
  cursor: pointer;
}

.pill input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: inherit;
}

.pill .chip {
  min-width: 56px;
  min-height: 46px;
  border-color: var(--field-line);
  font-size: 0.9375rem;
}

.pill input:checked + .chip {
  border-color: var(--primary-line);
  background: var(--primary);
  color: var(--on-primary);
  box-shadow:
    0 0 0 2px var(--page),
    0 0 0 4px var(--primary-text);
}

.pill input:focus-visible + .chip {
  outline: 2px solid var(--text);
  outline-offset: 5px;
}

.pill input:disabled {
  cursor: not-allowed;
}

.pill input:disabled + .chip {
  border-style: dashed;
  color: var(--muted);
  font-weight: 400;
  text-decoration: line-through;
}

.quantity-field .field {
  flex-direction: row;
  align-items: center;
  gap: 12px;
}

.quantity-field .select {
  width: 92px;
}

.quantity-field .input {
  padding-left: 18px;
  border-radius: var(--radius-button);
}

.product-facts {
  padding-top: 12px;
  border-top: 1px solid var(--line);
  color: var(--muted);
  font-size: 0.875rem;
}

.product-facts li {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 34px;
}

.product-facts .icon {
  color: var(--primary-text);
}

.product-facts a {
  padding-block: 6px;
}

/* A product with no choices has only hidden fields. */
.purchase-form:not(:has(label)) {
  display: none;
}

.product-actions {
  order: 1;
}

.related-products {
  padding-block: 8px 48px;
}

@media (min-width: 900px) {
  .product {
    grid-template-columns: minmax(0, 588px) minmax(380px, 1fr);
    align-items: start;
    gap: 64px;
    padding-block: 12px 72px;
  }
  .gallery {
    margin: 0;
  }
  .gallery-track {
    border-radius: var(--radius-card);
  }
  .gallery-slide {
    max-height: none;
  }
  .gallery-thumbnails {
    margin: 0;
    padding: 12px 3px 3px;
  }
  .gallery-thumbnails .thumbnail {
    width: 72px;
    height: 72px;
    border: 0;
  }
  .product-details {
    gap: 24px;
    padding-top: 16px;
  }
  .product-title {
    flex-direction: column-reverse;
    gap: 6px;
  }
  .product-facts {
    padding-top: 20px;
    font-size: 0.9375rem;
  }
  .product-title h1 {
    font-size: 2.25rem;
  }
  .product-price {
    margin-top: 8px;
  }
  .product-actions {
    order: 0;
  }
  .related-products {
    gap: 24px;
    padding-bottom: 72px;
  }
  .related-products h2 {
    font-size: 1.5rem;
  }
}
