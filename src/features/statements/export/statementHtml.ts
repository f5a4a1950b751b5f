import type { StatementDetail, StatementLine } from '@api/endpoints/statements';
import type { Vendor } from '@api/endpoints/vendor';
import { formatPence } from '@utils/money';
import { formatCount } from '@utils/text';
import { formatDateTime, formatDateWithYear } from '@utils/time';
import {
  formatStatus,
  getLabelExplanations,
  getLineLabels,
} from '../statementText';
import { html } from './html';
import type { Markup } from './html';
import { createStatementStyles } from './statementStyles';

const FEE_EXPLANATION =
  "The fee is 10% of each order, to the nearest penny. Delivery fees are paid by the customer and aren't included. Times are UK time.";

function renderAmountCells(amounts: StatementLine | StatementDetail): Markup[] {
  return [amounts.grossPence, amounts.feePence, amounts.netPence].map(
    pence => html`<td>${formatPence(pence)}</td>`,
  );
}

function renderLine(line: StatementLine): Markup {
  const labels = getLineLabels(line).map(
    label => html`<span class="label">${label}</span>`,
  );
  return html`<tr>
    <td class="date">${formatDateTime(line.payableAt)}</td>
    <td class="dish"><bdi>${line.dishName}</bdi>${labels}</td>
    <td>${line.quantity}</td>
    <td>${formatPence(line.unitPricePence)}</td>
    ${renderAmountCells(line)}
  </tr>`;
}

// The total is in the body, because a table footer would repeat on every page.
function renderOrders(statement: StatementDetail): Markup {
  if (statement.lines.length === 0) {
    return html`<h2>No orders this week</h2>`;
  }
  return html`<h2>${formatCount(statement.orderCount, 'order')}</h2>
    <table>
      <thead>
        <tr>
          <th class="date">Date</th>
          <th class="dish">Dish</th>
          <th>Qty</th>
          <th>Each</th>
          <th>Gross</th>
          <th>Fee</th>
          <th>Net</th>
        </tr>
      </thead>
      <tbody>
        ${statement.lines.map(renderLine)}
        <tr class="total">
          <th class="date" colspan="4">Total</th>
          ${renderAmountCells(statement)}
        </tr>
      </tbody>
    </table>`;
}

function renderParties(statement: StatementDetail, vendor: Vendor): Markup {
  return html`<section class="parties">
    <address>
      <strong>${vendor.businessName ?? ''}</strong>
      ${vendor.address ?? ''}<br />${vendor.city ?? ''} ${vendor.postcode ?? ''}
    </address>
    <dl>
      <dt>Payment reference</dt>
      <dd>${statement.reference}</dd>
      <dt>Issued</dt>
      <dd>${formatDateWithYear(statement.createdAt)}</dd>
      <dt>Payout</dt>
      <dd class="${statement.status}">${formatStatus(statement)}</dd>
    </dl>
  </section>`;
}

function renderTotal(label: string, pence: number, className = ''): Markup {
  return html`<div class="${className}">
    <small>${label}</small><strong>${formatPence(pence)}</strong>
  </div>`;
}

/** The document that the phone prints to an A4 PDF. */
export function createStatementHtml(
  statement: StatementDetail,
  vendor: Vendor,
): string {
  const period = [statement.periodStart, statement.periodEnd]
    .map(formatDateWithYear)
    .join(' – ');
  const notes = [FEE_EXPLANATION, ...getLabelExplanations(statement.lines)];
  const styleSheet = {
    source: `<style>${createStatementStyles(period)}</style>`,
  };

  return html`<!DOCTYPE html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>Nowtleft statement, ${period}</title>
        ${styleSheet}
      </head>
      <body>
        <header>
          <p class="wordmark">nowtleft<span>.</span></p>
          <div>
            <h1>Weekly statement</h1>
            <p>${period}</p>
          </div>
        </header>
        ${renderParties(statement, vendor)}
        <section class="totals">
          ${renderTotal('Gross sales', statement.grossPence)}
          ${renderTotal('Nowtleft fee (10%)', -statement.feePence)}
          ${renderTotal('Net for the week', statement.netPence, 'net')}
        </section>
        ${renderOrders(statement)}
        <footer>${notes.map(note => html`<p>${note}</p>`)}</footer>
      </body>
    </html>`.source;
}
