import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PayoutLink } from '@api/endpoints/payoutSetup';
import { useTheme } from '@app/theme';
import { AppBar, Screen, useHardwareBack } from '@components/ui';
import { useServices } from '@services/ServicesContext';

import { parseReturnOutcome } from '../hooks/usePayoutSetup';
import type { SetupOutcome } from '../hooks/usePayoutSetup';

interface HostedPageProps {
  link: PayoutLink;
  onClose(outcome: SetupOutcome): void;
}

/** The payout provider's own page, which collects the bank details. */
export function HostedPage({ link, onClose }: HostedPageProps) {
  const { WebView } = useServices();
  const { tones } = useTheme();
  const [isLoaded, setIsLoaded] = useState(false);
  const cancelSetup = (): void => onClose('cancelled');
  useHardwareBack(cancelSetup);

  return (
    <Screen
      header={
        <AppBar
          title="Bank details"
          subtitle="Our payout partner's secure page"
          leading="close"
          onLeadingPress={cancelSetup}
        />
      }
    >
      <View style={styles.page}>
        <WebView
          url={link.url}
          returnUrl={link.returnUrl}
          onLoad={() => setIsLoaded(true)}
          onReturn={url => onClose(parseReturnOutcome(url))}
          onError={() => onClose('pageFailed')}
        />
        {!isLoaded && (
          <ActivityIndicator
            aria-label="Loading"
            size="large"
            color={tones.brand.foreground}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
