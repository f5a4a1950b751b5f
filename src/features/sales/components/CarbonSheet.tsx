import { Button, Sheet, Text } from '@components/ui';
import type { SheetProps } from '@components/ui';

export function CarbonSheet({
  isVisible,
  onClose,
}: Pick<SheetProps, 'isVisible' | 'onClose'>) {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="How we estimate CO₂e"
      footer={<Button label="Got it" onPress={onClose} />}
    >
      <Text variant="bodyLarge">
        Growing, moving and cooking food gives off greenhouse gases, measured as
        CO₂e. When a portion is eaten instead of binned, that wasn't for nowt.
      </Text>
      <Text variant="bodyLarge">
        We add up a figure for every portion collected: a typical one for that
        kind of dish, or your own if you've set it on the dish. No-shows don't
        count.
      </Text>
      <Text tone="secondary">
        Typical figures come from ADEME's Agribalyse food database and an
        assumed portion size, so treat the total as a guide.
      </Text>
    </Sheet>
  );
}
