import { lightTheme } from '@app/theme';

const { colors, tones } = lightTheme;

const FONT_FAMILY =
  "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";
const PAGE_FOOTER = `font: 8pt ${FONT_FAMILY}; color: ${colors.textSecondary};`;

/** `period` goes into every page's footer unescaped, so it must not be user input. */
export function createStatementStyles(period: string): string {
  return `
@page {
  size: A4;
  margin: 14mm 14mm 18mm;
  @bottom-left { content: 'Nowtleft statement, ${period}'; ${PAGE_FOOTER} }
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); ${PAGE_FOOTER} }
}
* { box-sizing: border-box; margin: 0; }
body {
  font: 9.5pt/1.35 ${FONT_FAMILY};
  font-variant-numeric: tabular-nums;
  color: ${colors.text};
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
}
header {
  display: flex;
  justify-content: space-between;
  align-items: center;
  padding: 18pt 20pt;
  border-radius: 14pt;
  background: ${colors.brand};
  color: ${colors.onBrand};
  text-align: right;
}
h1 { font-size: 14pt; }
h2 { margin: 20pt 0 4pt; font-size: 12pt; break-after: avoid; }
.wordmark { font-size: 26pt; font-weight: 800; letter-spacing: -0.8pt; }
.wordmark span { color: ${colors.accent}; }
.parties { display: flex; gap: 24pt; margin: 20pt 0; }
address { flex: 1; font-style: normal; color: ${colors.textSecondary}; }
address strong { display: block; font-size: 13pt; color: ${colors.text}; }
dl { display: grid; grid-template-columns: auto auto; gap: 3pt 18pt; align-content: start; }
dt, small, footer { color: ${colors.textSecondary}; }
dd { font-weight: 600; text-align: right; }
.failed { color: ${tones.danger.foreground}; }
.totals { display: flex; gap: 8pt; }
.totals div { flex: 1; padding: 11pt 14pt; border-radius: 10pt; background: ${colors.page}; }
.totals small { font-size: 9pt; }
.totals strong { display: block; font-size: 18pt; }
.totals .net { background: ${tones.brand.background}; color: ${tones.brand.foreground}; }
table { width: 100%; border-collapse: collapse; }
tr, footer { break-inside: avoid; }
th, td {
  padding: 4.5pt 0 4.5pt 12pt;
  border-bottom: 0.5pt solid ${colors.border};
  text-align: right;
  vertical-align: baseline;
  white-space: nowrap;
}
thead th { border-bottom: 1pt solid ${colors.text}; font-size: 8.5pt; }
.date { padding-left: 0; text-align: left; }
td.date { color: ${colors.textSecondary}; }
.dish { width: 100%; text-align: left; white-space: normal; }
.label {
  display: inline-block;
  margin-left: 4pt;
  padding: 0 5pt;
  border-radius: 6pt;
  background: ${tones.warning.background};
  color: ${tones.warning.foreground};
  font-size: 8pt;
  font-weight: 600;
}
.total { break-before: avoid; font-weight: 700; }
.total > * { padding-top: 8pt; border-top: 1pt solid ${colors.text}; border-bottom: 0; }
footer { margin-top: 14pt; font-size: 8.5pt; }
`;
}
