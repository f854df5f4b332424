.business-list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(400px, 100%), 1fr));
  gap: 16px;
}

.business-list > li {
  justify-content: space-between;
}

.business-plan {
  display: flex;
  align-items: flex-start;
  gap: 12px;
}

.business-plan .row {
  gap: 4px 8px;
  margin-top: 4px;
}

.plan-card {
  gap: 12px;
}

.plan-card > .row {
  min-height: 24px;
}

.plan-card-current {
  border-color: var(--primary);
  box-shadow: 0 0 0 1px var(--primary);
}

.plan-price {
  margin-right: 4px;
  color: var(--text);
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: -0.015em;
  line-height: 1.2;
}

.plan-benefits {
  flex: 1;
  margin-bottom: 8px;
}

.plan-benefits li {
  display: flex;
  gap: 10px;
}

.plan-benefits .icon {
  margin-top: 2px;
  color: var(--success);
}

.paused-features {
  margin-top: 4px;
  padding-left: 18px;
  list-style: disc;
}

.payment-history li + li {
  padding-top: 12px;
  border-top: 1px solid var(--line);
}
