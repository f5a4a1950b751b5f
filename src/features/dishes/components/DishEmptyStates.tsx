import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { EmptyState } from '@components/ui';

export function EmptyMenu({ onAdd }: { onAdd(): void }) {
  return (
    <EmptyState
      art="pan"
      sideArt={['pastry', 'salad']}
      title="Add your first dish"
      message="Save a dish once, then list it in a few taps whenever you have some left."
      action={{ label: 'Add a dish', icon: Plus, onPress: onAdd }}
    />
  );
}

export function NoMatchingDishes() {
  return (
    <EmptyState
      icon={Search}
      title="No dishes match"
      message="Check the spelling, or add it as a new dish."
    />
  );
}
