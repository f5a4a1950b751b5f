import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';

import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { Option } from './option';

type Selection<Value> =
  | {
      multiple?: false;
      value: Value | null | undefined;
      onChange: (value: Value) => void;
    }
  | {
      multiple: true;
      value: readonly Value[];
      onChange: (values: Value[]) => void;
    };

type ChipGroupProps<Value> = Omit<FieldProps, 'children' | 'counter'> &
  Selection<Value> & {
    options: readonly Option<Value>[];
    /** Widens the chips to fill each line. */
    isStretched?: boolean;
  };

export function ChipGroup<Value extends string | number>(
  props: ChipGroupProps<Value>,
) {
  const { label, isLabelHidden, hint, error, options, style } = props;

  function isSelected(value: Value): boolean {
    return props.multiple ? props.value.includes(value) : props.value === value;
  }

  function handlePress(value: Value): void {
    if (!props.multiple) {
      props.onChange(value);
    } else if (isSelected(value)) {
      props.onChange(props.value.filter(other => other !== value));
    } else {
      props.onChange([...props.value, value]);
    }
  }

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      style={style}
    >
      <View
        role={props.multiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={styles.chips}
      >
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            role={props.multiple ? 'checkbox' : 'radio'}
            selected={isSelected(option.value)}
            style={props.isStretched && styles.stretched}
            onPress={() => handlePress(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  stretched: { flexGrow: 1 },
});
