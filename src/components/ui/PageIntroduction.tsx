import { View } from 'react-native';

import { makeStyles, useIsCompactLayout } from '@app/theme';

import { FoodArt, type FoodArtName } from './FoodArt';
import { Text } from './Text';

export interface PageIntroductionProps {
  title: string;
  message: string;
  /** Left out in the compact layout, where the form needs the space. */
  art?: FoodArtName;
}

/** The heading and lead paragraph above a form. */
export function PageIntroduction({
  title,
  message,
  art,
}: PageIntroductionProps) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();

  return (
    <View style={styles.introduction}>
      {art && !isCompact && (
        <View style={styles.artTile}>
          <FoodArt name={art} size={44} />
        </View>
      )}
      <Text variant="h1">{title}</Text>
      <Text variant="bodyLarge" tone="secondary">
        {message}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radii, spacing, tones }) => ({
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
  artTile: {
    alignSelf: 'flex-start',
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: tones.brand.background,
  },
}));
