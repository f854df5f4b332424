.catalog {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding-block: 14px 40px;
}

.page-notice {
  padding-top: 12px;
}

.toolbar {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.toolbar .tabs {
  margin-inline: -16px;
  padding: 3px 16px;
  scrollbar-width: none;
}

.toolbar-browsing .search-form {
  display: none;
}

.search-form {
  position: relative;
}

.search-form .input {
  min-height: 48px;
  padding-left: 48px;
  border-color: transparent;
  border-radius: var(--radius-button);
  background: var(--subtle);
  appearance: none;
  text-overflow: ellipsis;
}

.search-form .icon-button {
  position: absolute;
  top: 2px;
  left: 4px;
  color: var(--muted);
}

.results-title {
  font-size: 1.25rem;
}

.product-grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 22px 12px;
}

.product-card {
  position: relative;
}

.product-link {
  display: block;
  text-decoration: none;
}

.card-photo {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 4 / 5;
  overflow: hidden;
  border-radius: var(--radius-field);
  background: var(--subtle);
  color: var(--muted);
}

.card-photo img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  transition: transform 0.5s;
}

.product-link:active {
  opacity: 0.8;
}

.card-text {
  display: grid;
  gap: 1px;
  padding-top: 8px;
  line-height: 1.35;
}

.card-name {
  display: -webkit-box;
  overflow: hidden;
  font-size: 0.9375rem;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.card-price {
  font-size: 0.9375rem;
  font-weight: 700;
}

.card-detail {
  color: var(--muted);
  font-size: 0.8125rem;
}

.sold-out .card-photo img {
  opacity: 0.5;
}

.card-badge {
  position: absolute;
  bottom: 8px;
  left: 8px;
  padding: 4px 10px;
  border-radius: var(--radius-button);
  background: var(--text);
  color: var(--page);
  font-size: 0.75rem;
  font-weight: 600;
}

.pagination {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
  padding-top: 16px;
}

.empty-catalog {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 48px 16px;
  background: var(--subtle);
  border-radius: var(--radius-card);
  text-align: center;
}

@media (hover: hover) {
  .product-link:hover img {
    transform: scale(1.04);
  }
}

@media (max-width: 599px) {
  .catalog .product-card:only-child {
    grid-column: 1 / -1;
  }
}

@media (min-width: 600px) {
  .product-grid {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }
}

@media (min-width: 900px) {
  .catalog {
    gap: 24px;
    padding-block: 28px 72px;
  }
  .toolbar {
    flex-direction: row-reverse;
    align-items: center;
    justify-content: space-between;
    gap: 32px;
  }
  .toolbar .tabs {
    flex: 1;
    flex-wrap: wrap;
    margin: 0;
    padding: 3px;
  }
  .toolbar .search-form {
    display: block;
    flex: 0 0 320px;
    margin-right: auto;
  }
  .product-grid {
    grid-template-columns: repeat(4, minmax(0, 1fr));
    gap: 40px 24px;
  }
  .card-text {
    gap: 2px;
    padding-top: 12px;
  }
  .card-name,
  .card-price {
    font-size: 1rem;
  }
  .featured .product-card {
    grid-column: 1 / -1;
  }
  .featured .product-link {
    display: grid;
    grid-template-columns: 386px minmax(0, 620px);
    align-items: center;
    gap: 64px;
  }
  .featured .card-text {
    grid-template-columns: none;
    justify-items: start;
    gap: 12px;
  }
  .featured .card-name {
    font-size: 2.25rem;
    font-weight: 700;
    line-height: 1.2;
  }
  .featured .card-price {
    position: static;
    font-size: 1.5rem;
  }
  .featured .card-number {
    grid-area: 1 / 1;
  }
}
