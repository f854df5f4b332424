.hero-media {
  position: relative;
  overflow: hidden;
  background: var(--primary);
}

.hero-media img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

/* Stands in for a missing banner: rings in the seller's two colours. */
.hero-pattern {
  box-shadow: inset 0 0 0 1px var(--primary-line);
  color: var(--accent);
}

.hero-pattern::before,
.hero-pattern::after {
  content: '';
  position: absolute;
  aspect-ratio: 1;
  border-radius: 50%;
}

.hero-pattern::before {
  top: 0;
  right: 0;
  height: 130%;
  background: repeating-radial-gradient(
    circle,
    transparent 0 11px,
    var(--on-primary) 12px 13px,
    transparent 14px
  );
  opacity: 0.22;
  transform: translate(25%, -25%);
}

.hero-pattern::after {
  right: 0;
  bottom: 0;
  height: 76%;
  max-height: 36vw;
  background: radial-gradient(
    circle closest-side,
    currentColor 40%,
    transparent 40.5% 54%,
    currentColor 54.5% 69%,
    transparent 69.5% 84%,
    currentColor 84.5%
  );
  transform: translate(36%, 30%);
}

.highlights {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 14px;
  padding-top: 14px;
  color: var(--muted);
  font-size: 0.75rem;
}

.highlights li {
  display: flex;
  align-items: center;
  gap: 5px;
}

@media (min-width: 900px) {
  .highlights {
    gap: 28px;
    padding-top: 20px;
    font-size: 0.875rem;
  }
  .highlights li {
    gap: 8px;
  }
}
