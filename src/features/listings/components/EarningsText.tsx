import { Text } from '@components/ui';
import { calculateVendorNet, formatPence } from '@utils/money';

/** Earnings stay on screen above the main button, so they must leave room for the form. */
export const MAX_EARNINGS_FONT_SCALE = 1.4;

export function formatEarningsEach(pricePence: number): string {
  return `${formatPence(calculateVendorNet(pricePence))} each`;
}

export function EarningsText({ amount }: { amount: string }) {
  return (
    <Text maxFontSizeMultiplier={MAX_EARNINGS_FONT_SCALE}>
      {'You earn '}
      <Text
        variant="h4"
        weight="bold"
        tone="brand"
        tabular
        maxFontSizeMultiplier={MAX_EARNINGS_FONT_SCALE}
      >
        {amount}
      </Text>
    </Text>
  );
}
