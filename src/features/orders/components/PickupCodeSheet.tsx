import { useState } from 'react';
import { StyleSheet, Vibration } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { Order } from '@api/endpoints/orders';
import { DigitBoxes, FieldError, Row, Sheet } from '@components/ui';
import { useOrders } from '../hooks/useOrders';
import { isOrderOpen } from '../orderStatus';
import {
  formatCustomer,
  formatOrderItems,
  formatOrderLabel,
} from '../orderText';
import { Keypad } from './Keypad';
import { AllergenBadge } from './OrderBadges';

const CODE_LENGTH = 4;
const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 50;

function formatMismatch(code: string, orders: Order[]): string {
  const owner = orders.find(
    order => isOrderOpen(order) && order.pickupCode === code,
  );
  return owner
    ? `That code is for another order: ${formatOrderLabel(owner)}.`
    : "That code doesn't match. Ask them to check it.";
}

interface PickupCodeSheetProps {
  order: Order;
  onMatch(pickupCode: string): void;
  onHidden(): void;
}

/** Opens on mount, and checks the code against the cached order on its last digit. */
export function PickupCodeSheet({
  order,
  onMatch,
  onHidden,
}: PickupCodeSheetProps) {
  const orders = useOrders() ?? [];
  const [phase, setPhase] = useState<'opening' | 'open' | 'closed'>('opening');
  const [code, setCode] = useState('');
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shakeOffset.value }],
  }));

  // Another phone, or the no-show job, can end the order while this is open.
  const latestOrder = orders.find(({ id }) => id === order.id) ?? order;
  const isVisible = phase !== 'closed' && isOrderOpen(latestOrder);
  const isMismatch = code.length === CODE_LENGTH && code !== order.pickupCode;

  function signalMismatch(): void {
    Vibration.vibrate();
    shakeOffset.value = withSequence(
      ...SHAKE_OFFSETS.map(offset =>
        withTiming(offset, { duration: SHAKE_STEP_MS }),
      ),
    );
  }

  function enterDigit(digit: string): void {
    if (!isVisible) {
      return;
    }
    const nextCode = isMismatch ? digit : code + digit;
    setCode(nextCode);
    if (nextCode === order.pickupCode) {
      setPhase('closed');
      onMatch(nextCode);
    } else if (nextCode.length === CODE_LENGTH) {
      signalMismatch();
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Ask for their pickup code"
      subtitle={`${formatOrderItems(order)} · ${formatCustomer(order)}`}
      onShown={() => setPhase(last => (last === 'opening' ? 'open' : last))}
      // While opening, a press on the backdrop is the end of a double tap.
      onClose={() => phase === 'open' && setPhase('closed')}
      onHidden={onHidden}
      footer={
        <Keypad
          onDigit={enterDigit}
          onDelete={() => setCode(code.slice(0, -1))}
        />
      }
    >
      <Animated.View style={shakeStyle}>
        <DigitBoxes value={code} length={CODE_LENGTH} hasError={isMismatch} />
      </Animated.View>
      <FieldError
        align="center"
        message={isMismatch ? formatMismatch(code, orders) : undefined}
      />
      <Row style={styles.allergens}>
        <AllergenBadge order={latestOrder} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ allergens: { justifyContent: 'center' } });
