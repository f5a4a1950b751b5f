import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {
  Button,
  EmptyState,
  ScrollScreen,
  useAnnouncement,
} from '@components/ui';

const TITLE = 'Sorry, something broke';

interface RecoveryScreenProps {
  onRetry(): void;
  onReload(): void;
}

export function RecoveryScreen({ onRetry, onReload }: RecoveryScreenProps) {
  useAnnouncement(TITLE);

  return (
    <ScrollScreen
      footer={
        <>
          <Button label="Try again" icon={RotateCw} onPress={onRetry} />
          <Button
            label="Reload everything"
            variant="secondary"
            onPress={onReload}
          />
        </>
      }
    >
      <EmptyState
        art="pan"
        title={TITLE}
        message="Your orders and listings are safe. If it happens again, get online and reload."
      />
    </ScrollScreen>
  );
}
