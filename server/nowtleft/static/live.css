body {
  max-width: 480px;
  margin-inline: auto;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.header {
  gap: 16px;
}
.header h1 {
  margin-bottom: 4px;
  font-size: 2rem;
  line-height: 1.15;
}
.header .badge {
  background: rgb(0 0 0 / 22%);
  color: var(--on-brand);
}
.header .live-badge {
  padding: 6px 12px;
  border-radius: 999px;
  background: var(--live-gradient);
}

.live-badge::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin: 0 6px 1px 0;
  border-radius: 50%;
  background: currentcolor;
}

.menu {
  padding: 20px;
}
.badges {
  gap: 8px;
}
.summary {
  --size: 88px;
}
.summary .grow {
  min-width: 8rem;
}
.price {
  align-items: baseline;
  gap: 0 8px;
  font-variant-numeric: tabular-nums;
}
.price strong {
  color: var(--brand-text);
  font-size: 1.375rem;
  font-weight: 800;
}
.description {
  color: var(--text-secondary);
  font-size: 0.9375rem;
  white-space: pre-line;
}
.action {
  gap: 12px 20px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.action .grow {
  min-width: 4rem;
}
.action .button {
  flex: 1 0 auto;
}

progress {
  display: block;
  width: 100%;
  height: 8px;
  margin-top: 4px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--surface-inset);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: var(--surface-inset);
}
progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--accent);
}
progress::-moz-progress-bar {
  border-radius: 4px;
  background: var(--accent);
}

.card.warning {
  box-shadow: none;
}
.sold-out .dish-image {
  filter: grayscale(1);
  opacity: 0.6;
}
.sold-out .price strong {
  color: var(--text-secondary);
}

.sold-out-label {
  padding: 12px;
  border-radius: 999px;
  background: var(--surface-inset);
  color: var(--text-secondary);
  font-weight: 700;
  text-align: center;
}

footer {
  padding: 0 32px 32px;
  text-align: center;
}

.closed {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  min-height: 100dvh;
  padding: 32px;
  text-align: center;
}
.closed-art {
  margin-bottom: 12px;
  padding: 32px;
  border-radius: 50%;
  background: var(--brand-tint);
  line-height: 0;
}
.closed p {
  color: var(--text-secondary);
}
.closed .wordmark {
  margin-top: 24px;
  color: var(--brand-text);
}

@media (prefers-reduced-motion: no-preference) {
  .live-badge::before {
    animation: pulse 1s ease-in-out infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.3;
  }
}
