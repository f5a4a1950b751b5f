import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@app/theme';

import { Row } from './Row';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps) {
  return (
    <Row wrap spaceBetween gap="sm" style={styles.header}>
      <Text variant="h1" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  title: { paddingVertical: spacing.sm },
});
