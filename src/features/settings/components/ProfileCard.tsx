import { StyleSheet, View } from 'react-native';

import type { Vendor } from '@api/endpoints/vendor';
import { spacing } from '@app/theme';
import { Avatar, Badge, Card, Row, Text } from '@components/ui';
import { VerificationBadge } from '@features/onboarding/components/VerificationBadge';

interface ProfileCardProps {
  vendor: Vendor;
}

export function ProfileCard({ vendor }: ProfileCardProps) {
  const name = vendor.businessName ?? vendor.email;

  return (
    <Card>
      <Row wrap>
        <Avatar name={name} />
        <View style={styles.details}>
          <Text variant="h3" maxFontSizeMultiplier={1.5}>
            {name}
          </Text>
          <Row wrap gap="sm">
            <VerificationBadge status={vendor.verificationStatus} />
            {vendor.hygieneRating !== null && (
              <Badge label={`Hygiene ${vendor.hygieneRating}`} />
            )}
          </Row>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, minWidth: 190, gap: spacing.xs + 2 },
});
