const PLATFORM_FEE_PERCENT = 10;
const MINIMUM_PRICE_PERCENT = 20;
const MAXIMUM_PRICE_PERCENT = 70;

const PENCE_PATTERN = /^(\d{1,7}) ?(?:p|pence)$/;
const REDUNDANT_PENCE_SUFFIX_PATTERN = /^(£ ?\d+\.\d\d)p$/;
const CURRENCY_PREFIX_PATTERN = /^(?:£|gbp) ?/;
const CURRENCY_SUFFIX_PATTERN = / ?(?:£|gbp|pounds?|quid)$/;
const GROUPED_POUNDS_PATTERN = /^\d{1,3}(?:,\d{3})+\.\d{1,2}$/;
const POUNDS_PATTERN = /^(?=.*\d)(\d{0,7})(?:[.,·](\d{0,2}))?$/;

interface PriceBounds {
  minimumPence: number;
  maximumPence: number;
}

/** Formats 950 as "9.50", the initial text of a price input. */
export function formatPriceInput(pence: number): string {
  const fraction = String(pence % 100).padStart(2, '0');
  return `${Math.floor(pence / 100)}.${fraction}`;
}

/** Formats 123456 as "£1,234.56" and -60 as "−£0.60". */
export function formatPence(pence: number): string {
  const amount = formatPriceInput(Math.abs(pence)).replace(
    /\B(?=(\d{3})+\.)/g,
    ',',
  );
  return `${pence < 0 ? '−' : ''}£${amount}`;
}

/**
 * Converts a typed price to pence. Returns null when `text` is not a price or
 * has more than one interpretation, such as "1,234", "9 50" or "9.50p".
 */
export function parsePrice(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ');

  const penceMatch = PENCE_PATTERN.exec(normalizedText);
  if (penceMatch) {
    return Number(penceMatch[1]);
  }

  const amount = normalizedText
    .replace(REDUNDANT_PENCE_SUFFIX_PATTERN, '$1')
    .replace(CURRENCY_PREFIX_PATTERN, '')
    .replace(CURRENCY_SUFFIX_PATTERN, '');
  const poundsMatch = POUNDS_PATTERN.exec(
    GROUPED_POUNDS_PATTERN.test(amount) ? amount.replace(/,/g, '') : amount,
  );
  if (!poundsMatch) {
    return null;
  }
  const [, pounds, fraction = ''] = poundsMatch;
  return Number(pounds) * 100 + Number(fraction.padEnd(2, '0'));
}

/** The fee for one order, rounded half up. */
export function calculatePlatformFee(itemTotalPence: number): number {
  return Math.round((itemTotalPence * PLATFORM_FEE_PERCENT) / 100);
}

export function calculateVendorNet(itemTotalPence: number): number {
  return itemTotalPence - calculatePlatformFee(itemTotalPence);
}

/** Half of `menuPricePence`, rounded half up to a multiple of 10 pence. */
export function calculateDefaultPrice(menuPricePence: number): number {
  return Math.round(menuPricePence / 20) * 10;
}

/** The inclusive range of listing prices for `menuPricePence`. */
export function calculatePriceBounds(menuPricePence: number): PriceBounds {
  return {
    minimumPence: Math.ceil((menuPricePence * MINIMUM_PRICE_PERCENT) / 100),
    maximumPence: Math.floor((menuPricePence * MAXIMUM_PRICE_PERCENT) / 100),
  };
}
