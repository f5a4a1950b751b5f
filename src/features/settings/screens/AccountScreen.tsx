import Landmark from 'lucide-react-native/icons/landmark';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import type { PrivateScreenProps } from '@app/navigation/routes';
import { AppBar, ListCard, ListRow, ScrollScreen } from '@components/ui';
import { SignOutSheet } from '@features/auth/components/SignOutSheet';
import { useVendor } from '@features/auth/hooks/useVendor';

const PAYOUT_STATUSES = {
  none: 'Not added',
  incomplete: 'Unfinished',
  active: 'Active',
};

export function AccountScreen({ navigation }: PrivateScreenProps<'Account'>) {
  const { email, hasPassword, payoutStatus } = useVendor();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <ScrollScreen header={<AppBar title="Account" />}>
      <ListCard>
        <ListRow icon={Mail} title="Business email" subtitle={email} />
        <ListRow
          icon={LockKeyhole}
          title={hasPassword ? 'Change password' : 'Add a password'}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={Landmark}
          title="Bank details"
          value={PAYOUT_STATUSES[payoutStatus]}
          onPress={() => navigation.navigate('PayoutSetup')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={LogOut}
          tone="neutral"
          title="Sign out"
          hasChevron={false}
          onPress={() => setIsSignOutVisible(true)}
        />
        <ListRow
          icon={Trash2}
          tone="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <SignOutSheet
        isVisible={isSignOutVisible}
        onClose={() => setIsSignOutVisible(false)}
      />
    </ScrollScreen>
  );
}
