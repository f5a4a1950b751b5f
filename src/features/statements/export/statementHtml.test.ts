import { createVendor } from '@testing/factories';
import { createStatement, createStatementLine } from '@testing/moneyFactories';
import { createStatementHtml } from './statementHtml';

function createDocument(lineOverrides = {}, vendorOverrides = {}) {
  return createStatementHtml(
    createStatement({ lines: [createStatementLine(lineOverrides)] }),
    createVendor(vendorOverrides),
  );
}

it('gives the period, reference and totals', () => {
  const document = createDocument();

  for (const text of [
    '28 Dec 2026 – 3 Jan 2027',
    'NL-270103-A1B2C3',
    '−£0.50',
  ]) {
    expect(document).toContain(text);
  }
});

it('escapes markup in the dish name, business name and address', () => {
  const markup = '<b>Pie</b>';

  const document = createDocument(
    { dishName: markup },
    { businessName: markup, address: markup },
  );

  expect(document.split('&#60;b&#62;Pie&#60;/b&#62;')).toHaveLength(4);
  expect(document).not.toContain(markup);
});

it('keeps accents and emoji', () => {
  const dishName = 'Grön Kafé O’Neill 🥐';

  expect(createDocument({ dishName })).toContain(dishName);
});

it.each([true, false])('mentions no-shows when isNoShow is %s', isNoShow => {
  expect(createDocument({ isNoShow }).includes('No-show')).toBe(isNoShow);
});
