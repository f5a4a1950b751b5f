import { createStatement, createStatementLine } from '@testing/moneyFactories';
import { createStatementCsv } from './statementCsv';

function createRow(overrides) {
  const lines = [createStatementLine(overrides)];
  return createStatementCsv(createStatement({ lines })).split('\r\n')[1];
}

it('writes a byte order mark, a header and one row for each order', () => {
  expect(createStatementCsv(createStatement())).toBe(
    '\uFEFFDate,Time,Dish,Quantity,Unit price (GBP),Gross (GBP),Fee (GBP),Net (GBP),Type,Note,Order ID,Payment reference\r\n' +
      '2026-12-29,20:41,"Deli box",1,5.00,5.00,0.50,4.50,Collect,"",order-1,NL-270103-A1B2C3\r\n',
  );
});

it.each([
  ['=1+1', `"'=1+1"`],
  ['+chips', `"'+chips"`],
  ['-50% pie', `"'-50% pie"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['Fish, chips & "scraps"', '"Fish, chips & ""scraps"""'],
  ['<b>Pie</b>', '"<b>Pie</b>"'],
  ['Grön Kafé 🥐', '"Grön Kafé 🥐"'],
])('writes the dish name %s as %s', (dishName, expectedCell) => {
  expect(createRow({ dishName })).toContain(`,${expectedCell},`);
});

it('writes amounts without a symbol or thousands separator', () => {
  expect(createRow({ grossPence: 123456 })).toContain(',1234.56,');
});

it('writes the London date and time', () => {
  expect(createRow({ payableAt: '2027-06-06T23:10:00Z' })).toMatch(
    /^2027-06-07,00:10,/,
  );
});

it('notes a late no-show', () => {
  expect(createRow({ isNoShow: true, isLate: true })).toContain(
    ',"No-show, Earlier week",',
  );
});
