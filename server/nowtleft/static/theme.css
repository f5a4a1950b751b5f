/* The design tokens and components of the server's pages. They match src/app/theme. */

@font-face {
  font-family: Figtree;
  font-weight: 300 900;
  font-display: swap;
  src: url('fonts/figtree-latin.woff2') format('woff2');
}

@font-face {
  font-family: Figtree;
  font-weight: 300 900;
  font-display: swap;
  src: url('fonts/figtree-latin-ext.woff2') format('woff2');
  unicode-range: U+0100-0130, U+0132-0151, U+0154-024F, U+1E00-1EFF;
}

:root {
  color-scheme: light dark;
  --page: #f3f7f5;
  --surface: #ffffff;
  --surface-inset: #eaf0ed;
  --border: #dee7e3;
  --text: #10201a;
  --text-secondary: #566b62;
  --accent: #ffc533;
  --on-accent: #10201a;
  --on-brand: #ffffff;
  --brand-text: #0b6b4c;
  --brand-tint: #dff4e9;
  --warning-text: #6b4a00;
  --warning-tint: #fff3d0;
  --danger-text: #b42626;
  --danger-tint: #fdecec;
  --info-text: #1a5aa6;
  --info-tint: #e8f1fc;
  --live-text: #b01e4e;
  --live-tint: #fde8ef;
  --header-gradient: linear-gradient(135deg, #0f8660, #0c7352, #093f30);
  --button-gradient: linear-gradient(135deg, #0f8660, #0b6b4c);
  --live-gradient: linear-gradient(135deg, #d62a60, #8f1650);
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--brand-text);
  outline-offset: 2px;
}

body {
  background: var(--page);
  color: var(--text);
  font: 400 1rem/1.44 Figtree, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.23;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.3;
  letter-spacing: -0.01em;
}
h3 {
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.33;
}
a {
  color: var(--brand-text);
}

.title {
  font-weight: 600;
}
.muted {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.wordmark {
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.03em;
}
.wordmark::after {
  content: '.';
  color: var(--accent);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.spread {
  justify-content: space-between;
}
.grow {
  flex: 1;
  min-width: 0;
}

.header {
  padding: 20px 20px 24px;
  border-radius: 0 0 32px 32px;
  background: var(--header-gradient);
  color: var(--on-brand);
}

.card {
  padding: 16px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 2px 10px rgb(16 32 26 / 6%);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 0;
  border-radius: 999px;
  background: var(--button-gradient);
  color: var(--on-brand);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  transform: scale(0.97);
}

.badge {
  display: inline-block;
  padding: 4px 10px;
  border-radius: 14px;
  background: var(--surface-inset);
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  line-height: 1.38;
}

.brand {
  background: var(--brand-tint);
  color: var(--brand-text);
}
.accent {
  background: var(--accent);
  color: var(--on-accent);
}
.warning {
  background: var(--warning-tint);
  color: var(--warning-text);
}
.danger {
  background: var(--danger-tint);
  color: var(--danger-text);
}
.info {
  background: var(--info-tint);
  color: var(--info-text);
}
.live {
  background: var(--live-tint);
  color: var(--live-text);
}

.dish-image {
  flex: none;
  width: var(--size, 56px);
  height: var(--size, 56px);
  border-radius: 16px;
  background: var(--tint, var(--surface-inset));
  object-fit: cover;
}

.dish-image[data-art] {
  padding: calc(var(--size, 56px) * 0.15);
}
[data-art='main'] {
  --tint: #ffebd6;
}
[data-art='small_plate'] {
  --tint: #fdf0dc;
}
[data-art='bakery'] {
  --tint: #fbebd9;
}
[data-art='pastry'] {
  --tint: #fff3d1;
}
[data-art='sushi'] {
  --tint: #ffe4e1;
}
[data-art='salad'] {
  --tint: #dff5e3;
}
[data-art='sandwich'] {
  --tint: #f1f6d8;
}
[data-art='deli'] {
  --tint: #fff6cf;
}
[data-art='soup'] {
  --tint: #e6eefb;
}
[data-art='catering'] {
  --tint: #fce5da;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a1511;
    --surface: #14241e;
    --surface-inset: #1d322a;
    --border: #264036;
    --text: #f0f6f3;
    --text-secondary: #9db3aa;
    --brand-text: #6fddae;
    --brand-tint: #173b2d;
    --warning-text: #ffd970;
    --warning-tint: #3a2f0e;
    --danger-text: #ff9c9c;
    --danger-tint: #3f1717;
    --info-text: #8fc1ff;
    --info-tint: #16283f;
    --live-text: #ff9dbb;
    --live-tint: #3d1524;
  }

  .dish-image {
    background: var(--surface-inset);
  }
}
