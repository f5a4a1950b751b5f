import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { spacing } from '@app/theme';
import { TextField } from '@components/ui';

interface DishSearchFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function DishSearchField(props: DishSearchFieldProps) {
  return (
    <TextField
      {...props}
      label="Search dishes"
      isLabelHidden
      placeholder="Search dishes"
      icon={Search}
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
