.content {
  max-width: 1320px;
  margin: 0 auto;
}
.content.narrow {
  max-width: 480px;
}
main.content {
  padding: 12px 20px 48px;
}
main > h2 {
  padding-top: 16px;
}
.header {
  padding-inline: 0;
}
.header .content {
  padding-inline: 20px;
}
.header .button {
  background: rgb(0 0 0 / 22%);
}

.panels {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(360px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}

.panels > .card {
  padding: 20px;
}

.list {
  display: flex;
  flex-direction: column;
  gap: 8px;
  max-height: 520px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.list:empty::before {
  content: attr(data-empty);
  padding: 24px 16px;
  border-radius: 16px;
  background: var(--page);
  color: var(--text-secondary);
  text-align: center;
}

.item {
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
}
.list.tall {
  max-height: 680px;
}
.item summary {
  cursor: pointer;
  list-style: none;
}
.item summary span {
  display: block;
}
.email {
  width: 100%;
  height: 460px;
  margin-top: 12px;
  border: 0;
  border-radius: 16px;
}
.thumbnails {
  --size: 88px;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  line-height: 0;
}
.thumbnails:empty {
  display: none;
}
.item[data-updated] {
  border-color: var(--brand-text);
}
.code {
  font-size: 2rem;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  line-height: 1.2;
}

.button.small {
  min-height: 44px;
  padding-inline: 14px;
  font-size: 0.875rem;
}
.button.secondary {
  background: var(--brand-tint);
  color: var(--brand-text);
}
.button.outline {
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--text);
}
.button:disabled {
  opacity: 0.5;
  cursor: default;
}
form.row:has(.field) {
  align-items: end;
}

.field {
  display: grid;
  gap: 4px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.field :is(input, select, textarea) {
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--page);
  color: var(--text);
  font: 400 1rem Figtree, sans-serif;
}

[data-result] {
  padding: 10px 14px;
  border-radius: 16px;
  font-weight: 600;
}
[data-result]:empty {
  display: none;
}

dialog {
  width: min(420px, 100vw - 40px);
  margin: auto;
  border: 0;
  color: inherit;
}
dialog:not([open]) {
  display: none;
}
dialog::backdrop {
  background: rgb(4 16 11 / 55%);
}
.receipt {
  padding: 20px;
  border-radius: 16px;
  text-align: center;
}
.receipt .code {
  font-size: 3rem;
  letter-spacing: 0.12em;
}

.composer {
  align-items: end;
}
.message {
  align-self: start;
  max-width: 85%;
  padding-block: 8px;
}
.message.brand {
  align-self: end;
  border-color: transparent;
}
.message p {
  white-space: pre-wrap;
}
