import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { Vendor } from '@api/endpoints/vendor';
import { getErrorMessage } from '@api/errors';
import { Button, Card, ConfirmSheet, Text } from '@components/ui';

import { useWithdrawChange } from '../hooks/useUpdateVendor';

interface PendingChangeCardProps {
  change: NonNullable<Vendor['pendingChange']>;
}

/** The state of an approved vendor's new address or hygiene details. */
export function PendingChangeCard({ change }: PendingChangeCardProps) {
  const navigation = useNavigation();
  const withdrawal = useWithdrawChange();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isRejected = change.status === 'rejected';
  const tone = isRejected ? 'danger' : 'warning';

  return (
    <Card tone={tone}>
      <View>
        <Text variant="h4" tone={tone}>
          {isRejected
            ? "We couldn't approve your change"
            : "We're reviewing your change"}
        </Text>
        <Text tone={tone}>
          {isRejected
            ? "You're still trading on your approved details."
            : 'It usually takes one working day. Until then you keep trading on your approved details.'}
        </Text>
      </View>
      {change.rejectionReason !== null && (
        <Text variant="bodyLarge">{`“${change.rejectionReason}”`}</Text>
      )}
      <View>
        <Text variant="caption" tone={tone}>
          The details you sent
        </Text>
        <Text weight="semiBold">{`${change.address}, ${change.city}, ${change.postcode}`}</Text>
        <Text>{`Hygiene rating ${change.hygieneRating}, register ID ${change.hygieneRegisterId}`}</Text>
      </View>
      <Button
        label={isRejected ? 'Resubmit' : 'Update details or photos'}
        variant="ink"
        size="medium"
        onPress={() => navigation.navigate('Onboarding')}
      />
      <Button
        label="Withdraw change"
        variant="outline"
        size="medium"
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title="Withdraw this change?"
        message="You'll keep your approved address, hygiene details and photos."
        confirmLabel="Yes, withdraw it"
        cancelLabel="Keep it"
        loading={withdrawal.isPending}
        error={withdrawal.error && getErrorMessage(withdrawal.error)}
        onConfirm={() => withdrawal.mutate()}
        onClose={() => setIsSheetVisible(false)}
        onHidden={withdrawal.reset}
      />
    </Card>
  );
}
