import Leaf from 'lucide-react-native/icons/leaf';
import Palette from 'lucide-react-native/icons/palette';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';

import { makeStyles } from '@app/theme';
import {
  AppBar,
  Gradient,
  ListCard,
  ListRow,
  ScrollScreen,
  SectionHeader,
  Text,
  Wordmark,
} from '@components/ui';
import { UpdateBanner } from '@features/appUpdate/components/UpdateBanner';
import { useServices } from '@services/ServicesContext';

export function AboutScreen() {
  const styles = useStyles();
  const { appVersion } = useServices().config;

  return (
    <ScrollScreen header={<AppBar title="About" />}>
      <Gradient name="header" style={styles.brand}>
        <Wordmark tone="onBrand" />
        <Text
          tone="onBrand"
          weight="medium"
          align="center"
        >{`Version ${appVersion}`}</Text>
      </Gradient>
      <UpdateBanner />
      <SectionHeader title="Credits" />
      <ListCard>
        <ListRow
          icon={Leaf}
          title="CO₂e estimates"
          subtitle="Based on Agribalyse 3.1 by ADEME, with typical portion sizes. The main meal size is from WRAP."
        />
        <ListRow
          icon={Palette}
          title="Illustrations"
          subtitle="Fluent Emoji © Microsoft Corporation, MIT Licence."
        />
        <ListRow
          icon={Type}
          title="Typeface"
          subtitle="Figtree © The Figtree Project Authors, SIL Open Font Licence 1.1."
        />
        <ListRow
          icon={Shapes}
          title="Icons"
          subtitle="Lucide © Lucide Contributors, ISC Licence."
        />
      </ListCard>
    </ScrollScreen>
  );
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  brand: {
    alignItems: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    padding: spacing.xxxl,
    borderRadius: radii.card,
  },
}));
