import { StyleSheet } from 'react-native';
import type { Order } from '@api/endpoints/orders';
import { Button } from '@components/ui';
import type { ButtonProps } from '@components/ui';
import type { MainActionHandler } from '../hooks/useMainAction';
import type { MainAction } from '../orderStatus';

const BUTTONS = {
  ready: { label: 'Mark ready', variant: 'primary' },
  collected: { label: 'Mark collected', variant: 'ink' },
} as const;

interface MainActionButtonProps extends Pick<ButtonProps, 'size'> {
  order: Order;
  action: MainAction;
  onAction: MainActionHandler;
}

/** Fills the free width of a `Row`. */
export function MainActionButton({
  order,
  action,
  size,
  onAction,
}: MainActionButtonProps) {
  return (
    <Button
      {...BUTTONS[action]}
      size={size}
      onPress={() => onAction(order, action)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
