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
        subtitle="Have your sort code and account number to hand"
      />
      <ListRow
        icon={CalendarCheck}
        title="Paid every week"
        subtitle="We send last week's sales on Monday"
      />
      <ListRow
        icon={ShieldCheck}
        title="Kept safe"
        subtitle="Our payout partner holds your details. We never see them"
      />
    </ListCard>
  );
}
