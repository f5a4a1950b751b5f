import { StyleSheet } from 'react-native';
import type { Order } from '@api/endpoints/orders';
import { Row } from '@components/ui';
import type { MainActionHandler } from '../hooks/useMainAction';
import type { MainAction } from '../orderStatus';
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
  return (
    <Row stackWhenCompact style={isBlockingTaps && styles.blocked}>
      {action && (
        <MainActionButton order={order} action={action} onAction={onAction} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'none' } });
