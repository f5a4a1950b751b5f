/* The provider has its own colours, so that it is clear when the vendor has left Nowtleft. */
:root {
  --button-gradient: linear-gradient(135deg, #2463b8, #1a4a94);
}
:focus-visible {
  outline-color: var(--info-text);
}
body {
  background: var(--surface);
}
a {
  color: var(--info-text);
}

main {
  max-width: 440px;
  margin: 0 auto;
  padding: 20px 20px 32px;
}
main.stack {
  gap: 20px;
}
form.stack {
  gap: 16px;
}
.provider {
  gap: 10px;
  font-weight: 700;
}
.provider svg {
  width: 36px;
  height: 36px;
  padding: 8px;
  border-radius: 12px;
}
.field {
  gap: 6px;
}
.field input {
  min-height: 52px;
  padding-inline: 16px;
}
.field input[aria-invalid='true'] {
  border-color: var(--danger-text);
}
.field-error {
  color: var(--danger-text);
}
.button {
  min-height: 56px;
}
.finish-later {
  padding: 10px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.note {
  padding: 12px 16px;
  border-radius: 16px;
  font-size: 0.875rem;
}
.field input::placeholder {
  color: var(--text-secondary);
}
