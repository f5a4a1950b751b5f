import { CheckIndicator } from './CheckIndicator';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxProps
  extends Pick<ListRowProps, 'subtitle' | 'icon' | 'leading' | 'disabled'> {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Use `radio` inside a parent with the `radiogroup` role. */
  role?: 'checkbox' | 'radio';
}

/** A list row with a check circle; the whole row is the touch target. */
export function Checkbox({
  label,
  checked,
  onChange,
  role = 'checkbox',
  ...rowProps
}: CheckboxProps) {
  return (
    <ListRow
      {...rowProps}
      title={label}
      role={role}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={<CheckIndicator isChecked={checked} />}
    />
  );
}
