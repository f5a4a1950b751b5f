import { ListRow, type ListRowProps } from './ListRow';
import type { SwitchProps } from './Switch';
import { SwitchIndicator } from './SwitchIndicator';

type SwitchRowProps = SwitchProps & Pick<ListRowProps, 'subtitle' | 'icon'>;

/** A list row that toggles when any part of it is pressed. */
export function SwitchRow({
  label,
  value,
  onChange,
  ...rowProps
}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      title={label}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}
