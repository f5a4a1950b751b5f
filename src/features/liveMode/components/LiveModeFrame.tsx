import type { ReactNode } from 'react';
import { OfflineBanner } from '@app/OfflineBanner';
import { AppBar, ScrollScreen, Switch } from '@components/ui';
import type { SwitchProps } from '@components/ui';
import { refetchListings } from '@features/listings/listingCache';
import { refetchLiveSession } from '../hooks/useLiveSession';

interface LiveModeFrameProps {
  toggle?: Omit<SwitchProps, 'label'>;
  footer?: ReactNode;
  children: ReactNode;
}

/** The header, offline bar and pull to refresh that every state shares. */
export function LiveModeFrame({
  toggle,
  footer,
  children,
}: LiveModeFrameProps) {
  return (
    <ScrollScreen
      header={
        <AppBar
          title="Live mode"
          trailing={toggle && <Switch label="Live mode" {...toggle} />}
        />
      }
      footer={footer}
      onRefresh={() => Promise.all([refetchLiveSession(), refetchListings()])}
    >
      <OfflineBanner />
      {children}
    </ScrollScreen>
  );
}
