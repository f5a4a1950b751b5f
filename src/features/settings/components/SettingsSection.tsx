import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import Moon from 'lucide-react-native/icons/moon';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';

import { ListCard, ListRow, SectionHeader } from '@components/ui';
import { useVendor } from '@features/auth/hooks/useVendor';
import { useServices } from '@services/ServicesContext';

import { APPEARANCE_LABELS, useAppearance } from '../appearance';
import { AppearanceSheet } from './AppearanceSheet';

const CHANGE_STATUSES = {
  pending: 'A change is in review',
  rejected: "A change wasn't approved",
};

export function SettingsSection() {
  const navigation = useNavigation();
  const { verificationStatus, pendingChange } = useVendor();
  const { appVersion } = useServices().config;
  const { appearance } = useAppearance();
  const [isAppearanceVisible, setIsAppearanceVisible] = useState(false);

  return (
    <>
      <SectionHeader title="Settings" />
      <ListCard>
        <ListRow
          icon={Store}
          title="Business profile"
          subtitle={
            pendingChange ? CHANGE_STATUSES[pendingChange.status] : undefined
          }
          onPress={() =>
            navigation.navigate(
              verificationStatus === 'unsubmitted'
                ? 'Onboarding'
                : 'BusinessProfile',
            )
          }
        />
        <ListRow
          icon={Bell}
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon={Moon}
          title="Appearance"
          value={APPEARANCE_LABELS[appearance]}
          onPress={() => setIsAppearanceVisible(true)}
        />
        <ListRow
          icon={User}
          title="Account"
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow
          icon={Info}
          title="About"
          value={`Version ${appVersion}`}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      <AppearanceSheet
        isVisible={isAppearanceVisible}
        onClose={() => setIsAppearanceVisible(false)}
      />
    </>
  );
}
