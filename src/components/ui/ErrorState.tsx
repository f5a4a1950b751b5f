import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title = "That didn't load",
  message = 'Nothing is lost. Give it another go.',
  onRetry,
  isRetrying,
}: ErrorStateProps) {
  useAnnouncement(title);

  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={title}
      message={message}
      action={{
        label: 'Try again',
        icon: RotateCw,
        variant: 'secondary',
        loading: isRetrying,
        onPress: () => onRetry(),
      }}
    />
  );
}
