import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import type { Vendor } from '@api/endpoints/vendor';
import { makeStyles, useTheme } from '@app/theme';
import { Card, IconCircle, Row, Text } from '@components/ui';
import { useServices } from '@services/ServicesContext';

interface AddressCardProps {
  vendor: Vendor;
}

/** Includes a map when the build has one and a reviewer has set the coordinates. */
export function AddressCard({
  vendor: { address, city, postcode, lat, lng },
}: AddressCardProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { MapView } = useServices();

  return (
    <Card>
      {MapView && lat !== null && lng !== null && (
        <MapView
          lat={lat}
          lng={lng}
          colorScheme={isDark ? 'dark' : 'light'}
          style={styles.map}
        />
      )}
      <Row>
        <IconCircle icon={MapPin} tone="solid" size={48} />
        <View style={styles.address}>
          <Text variant="caption" tone="secondary">
            Customers collect from
          </Text>
          <Text variant="h4">{address}</Text>
          <Text tone="secondary">{`${city}, ${postcode}`}</Text>
        </View>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ radii }) => ({
  map: { height: 160, overflow: 'hidden', borderRadius: radii.input },
  address: { flex: 1 },
}));
