import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';

import { Text } from './Text';

interface PageIntroductionProps {
  title: string;
  message: string;
}

/** The heading and lead paragraph above a form. */
export function PageIntroduction({ title, message }: PageIntroductionProps) {
  return (
    <View style={styles.introduction}>
      <Text variant="h1">{title}</Text>
      <Text variant="bodyLarge" tone="secondary">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
});
