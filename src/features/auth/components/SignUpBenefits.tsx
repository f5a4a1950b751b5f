import Handshake from 'lucide-react-native/icons/handshake';
import PoundSterling from 'lucide-react-native/icons/pound-sterling';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet } from 'react-native';

import { spacing } from '@app/theme';
import { ListCard, ListRow } from '@components/ui';

export function SignUpBenefits() {
  return (
    <ListCard style={styles.card}>
      <ListRow
        icon={PoundSterling}
        title="Keep 90% of every sale"
        subtitle="Paid to your bank each week"
      />
      <ListRow
        icon={Handshake}
        title="Free to try"
        subtitle="No contract. Stop whenever you like"
      />
      <ListRow
        icon={Smartphone}
        title="Just this phone"
        subtitle="No tablet, till link or training"
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.md } });
