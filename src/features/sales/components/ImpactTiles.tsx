import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SalesTotals } from '@api/endpoints/sales';
import { spacing, useTheme } from '@app/theme';
import { Card, FoodArt, Row, Text } from '@components/ui';
import { formatKilograms } from '../salesText';
import { CarbonSheet } from './CarbonSheet';

const ART_SIZE = 36;

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <View>
      <Text variant="h1" tabular>
        {value}
      </Text>
      <Text tone="secondary">{label}</Text>
    </View>
  );
}

export function ImpactTiles({ totals }: { totals: SalesTotals }) {
  const { tones } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Row stackWhenCompact>
        <Card accessible style={styles.tile}>
          <FoodArt name="catering" size={ART_SIZE} />
          <Figure
            value={totals.itemsSold.toLocaleString('en-GB')}
            label={totals.itemsSold === 1 ? 'Item sold' : 'Items sold'}
          />
        </Card>
        <Card
          tone="brand"
          accessibilityHint="Explains the estimate"
          onPress={() => setIsSheetVisible(true)}
          style={styles.tile}
        >
          <View style={styles.artRow}>
            <FoodArt name="seedling" size={ART_SIZE} />
            <Info size={20} color={tones.brand.foreground} />
          </View>
          <Figure
            value={formatKilograms(totals.co2SavedKg)}
            label="CO₂e saved (est.)"
          />
        </Card>
      </Row>
      <CarbonSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', gap: spacing.xs },
  artRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
