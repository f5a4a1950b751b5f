import { StyleSheet } from 'react-native';
import type { Order } from '@api/endpoints/orders';
import { useIsCompactLayout } from '@app/theme';
import { Row } from '@components/ui';
import type { MainActionHandler } from '../hooks/useMainAction';
import type { MainAction } from '../orderStatus';
import { ChatButton } from './ChatButton';
import { MainActionButton } from './MainActionButton';

interface OrderFooterProps {
  order: Order;
  action: MainAction | undefined;
  isBlockingTaps: boolean;
  onAction: MainActionHandler;
}

export function OrderFooter({
  order,
  action,
  isBlockingTaps,
  onAction,
}: OrderFooterProps) {
  const isCompact = useIsCompactLayout();

  return (
    <Row stackWhenCompact style={isBlockingTaps && styles.blocked}>
      <ChatButton
        order={order}
        hasLabel
        style={(!action || isCompact) && styles.fill}
      />
      {action && (
        <MainActionButton order={order} action={action} onAction={onAction} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'none' },
  fill: { flex: 1 },
});
