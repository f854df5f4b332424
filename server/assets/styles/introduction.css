.introduction {
  display: grid;
  gap: 28px;
  padding: 32px 20px 24px;
  border-radius: 24px;
  background: var(--primary);
  color: var(--on-primary);
}

.introduction h1 {
  font-size: clamp(2.25rem, 5.5vw, 4.5rem);
  line-height: 1.02;
  letter-spacing: -0.04em;
  text-wrap: balance;
}

.introduction-lead {
  max-width: 34rem;
  font-size: 1.125rem;
}

.introduction-steps {
  display: grid;
  align-content: center;
  gap: 24px;
}

/* Each step stands on a shelf, after the name Rafu. */
.introduction-steps li {
  position: relative;
  margin-inline: 12px;
  padding: 16px;
  border-radius: 16px 16px 4px 4px;
  background: var(--surface);
}

.introduction-steps li::after {
  content: '';
  position: absolute;
  inset: calc(100% + 3px) -12px auto;
  height: 7px;
  border-radius: 4px;
  background: var(--text);
}

.feature-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--warning-fill);
  color: var(--warning);
}

@media (min-width: 900px) {
  .introduction {
    grid-template-columns: 3fr 2fr;
    gap: 64px;
    padding: 80px 64px;
  }
  .introduction-steps {
    gap: 36px;
  }
}
