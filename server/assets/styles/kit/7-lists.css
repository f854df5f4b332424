.item-list {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.item-row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.item-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
  line-height: 1.35;
}

/* The amount moves below the title when it would leave the title too narrow. */
.item-body {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 12px;
  min-width: 0;
}

.item-body .item-text {
  flex-basis: 8.25rem;
}

.item-title {
  font-size: 0.9375rem;
  font-weight: 600;
}

.item-amount {
  flex: none;
  font-size: 0.9375rem;
  font-weight: 600;
}

.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: var(--radius-field);
  background: var(--line);
  color: var(--muted);
}

.amount-list {
  display: flex;
  flex-direction: column;
  gap: 8px;
  font-size: 0.9375rem;
}

.amount-list div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}

.amount-list dt {
  color: var(--muted);
}

.amount-list dd {
  flex: none;
  max-width: 65%;
  text-align: right;
}

.amount-list .amount-total {
  padding-top: 12px;
  border-top: 1px solid var(--line);
  font-size: 1.125rem;
  font-weight: 700;
}

.amount-total dt {
  color: inherit;
}
