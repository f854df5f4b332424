.hero {
  position: relative;
  display: flex;
  align-items: flex-end;
  min-height: 160px;
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--primary);
  color: var(--on-primary);
}

.hero .hero-media {
  position: absolute;
  inset: 0;
  border-radius: inherit;
}

.hero-text {
  position: relative;
  max-width: 76%;
  padding: 20px;
}

.hero h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}

.hero-tagline {
  margin-top: 6px;
  font-size: 0.875rem;
}

.hero-with-banner {
  background: #1c1c1e;
  color: #fff;
}

/* Keeps white text readable over any banner. */
.hero-with-banner .hero-media::after {
  content: '';
  position: absolute;
  inset: 0;
  background: linear-gradient(
    80deg,
    rgb(0 0 0 / 62%),
    rgb(0 0 0 / 45%) 50%,
    transparent 85%
  );
}

@media (min-width: 900px) {
  .hero {
    min-height: 340px;
    border-radius: 24px;
  }
  .hero-text {
    max-width: 52%;
    padding: 48px;
  }
  .hero h1 {
    font-size: 3.25rem;
    line-height: 1.1;
    letter-spacing: -0.03em;
  }
  .hero-tagline {
    margin-top: 14px;
    font-size: 1.125rem;
  }
}
