import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Vendor } from '@api/endpoints/vendor';
import { spacing } from '@app/theme';
import { Avatar, Badge, Card, Row, Text } from '@components/ui';

const VERIFICATION_BADGES: Record<
  Vendor['verificationStatus'],
  ComponentProps<typeof Badge>
> = {
  unsubmitted: { label: 'Not verified yet', tone: 'neutral' },
  pending: { label: 'In review', tone: 'warning', icon: Clock },
  approved: { label: 'Verified', tone: 'brand', icon: CircleCheck },
  rejected: { label: 'Needs changes', tone: 'danger', icon: CircleAlert },
};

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
          <Text variant="h3">{name}</Text>
          <Row wrap gap="sm">
            <Badge {...VERIFICATION_BADGES[vendor.verificationStatus]} />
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
