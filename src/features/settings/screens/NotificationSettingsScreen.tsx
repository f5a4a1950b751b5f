import BellRing from 'lucide-react-native/icons/bell-ring';
import FileText from 'lucide-react-native/icons/file-text';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Volume2 from 'lucide-react-native/icons/volume-2';

import {
  AppBar,
  ListCard,
  ScrollScreen,
  SectionHeader,
  Text,
} from '@components/ui';
import { AlertTips } from '@features/alerts/components/AlertTips';
import { NotificationBanner } from '@features/alerts/components/NotificationBanner';

import { NotificationSwitch } from '../components/NotificationSwitch';

export function NotificationSettingsScreen() {
  return (
    <ScrollScreen header={<AppBar title="Notifications" />}>
      <NotificationBanner />
      <SectionHeader title="Alerts" />
      <ListCard>
        <NotificationSwitch
          name="notifyNewOrders"
          icon={ReceiptText}
          label="New orders"
          subtitle="Repeats until you've seen it"
        />
        <NotificationSwitch
          name="notifyArrivals"
          icon={BellRing}
          label="Arrivals"
          subtitle="A customer or rider is here"
        />
        <NotificationSwitch
          name="notifyMessages"
          icon={MessageCircle}
          label="Messages"
          subtitle="From customers and riders"
        />
        <NotificationSwitch
          name="notifySound"
          icon={Volume2}
          label="Sound"
          subtitle="Chime with each alert"
        />
      </ListCard>
      <SectionHeader title="Emails" />
      <ListCard>
        <NotificationSwitch
          name="notifyUnseenByEmail"
          icon={MailWarning}
          label="Missed alerts"
          subtitle="An order or arrival nobody has seen for 2 minutes"
        />
        <NotificationSwitch
          name="notifyStatementsByEmail"
          icon={FileText}
          label="Weekly statement"
          subtitle="Every Monday"
        />
      </ListCard>
      <Text tone="secondary" align="center">
        These apply to every phone signed in to your account.
      </Text>
      <SectionHeader title="Never miss an order" />
      <AlertTips />
    </ScrollScreen>
  );
}
