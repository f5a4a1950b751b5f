import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ListCard, ListRow } from '@components/ui';

export function PayoutFacts() {
  return (
    <ListCard>
      <ListRow
        icon={Landmark}
        title="A UK bank account"
        subtitle="Your sort code and account number"
      />
      <ListRow
        icon={CalendarCheck}
        title="Paid every week"
        subtitle="We send last week's sales on Monday"
      />
      <ListRow
        icon={ShieldCheck}
        title="Your details are safe"
        subtitle="Only our payout partner sees them"
      />
    </ListCard>
  );
}
