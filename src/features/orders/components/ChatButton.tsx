import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Order } from '@api/endpoints/orders';
import { Button, CountBadge, IconButton } from '@components/ui';

interface ChatButtonProps {
  order: Order;
  /** Shows the word "Chat" beside the icon. */
  hasLabel?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ChatButton({
  order,
  hasLabel = false,
  style,
}: ChatButtonProps) {
  const navigation = useNavigation();
  const count = order.unreadMessageCount;
  const buttonProps = {
    icon: MessageCircle,
    label: 'Chat',
    'aria-label': count > 0 ? `Chat, ${count} unread` : 'Chat',
    variant: 'secondary',
    onPress: () => navigation.navigate('Chat', { orderId: order.id }),
  } as const;

  if (!hasLabel) {
    return <IconButton {...buttonProps} badgeCount={count} style={style} />;
  }
  return (
    <View style={style}>
      <Button {...buttonProps} />
      <CountBadge count={count} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { top: -4, right: 0, pointerEvents: 'none' },
});
