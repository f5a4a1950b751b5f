import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';

import { Checkbox, Sheet } from '@components/ui';

import { APPEARANCE_LABELS, useAppearance } from '../appearance';

const OPTIONS = [
  {
    value: 'system',
    icon: Smartphone,
    subtitle: "Follows this phone's setting",
  },
  { value: 'light', icon: Sun, subtitle: 'Best in a bright kitchen' },
  { value: 'dark', icon: Moon, subtitle: 'Easier on the eyes at night' },
] as const;

interface AppearanceSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function AppearanceSheet(props: AppearanceSheetProps) {
  const { appearance, setAppearance } = useAppearance();

  return (
    <Sheet {...props} title="Appearance">
      <View role="radiogroup" aria-label="Appearance">
        {OPTIONS.map(({ value, ...option }) => (
          <Checkbox
            key={value}
            {...option}
            role="radio"
            label={APPEARANCE_LABELS[value]}
            checked={value === appearance}
            onChange={() => setAppearance(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
