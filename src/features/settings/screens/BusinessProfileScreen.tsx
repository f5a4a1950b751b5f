import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Soup from 'lucide-react-native/icons/soup';

import type { PrivateScreenProps } from '@app/navigation/routes';
import {
  AppBar,
  Button,
  ListCard,
  ListRow,
  ScrollScreen,
} from '@components/ui';
import { refreshVendor, useVendor } from '@features/auth/hooks/useVendor';
import { HYGIENE_RATING_LABELS } from '@features/onboarding/profileForm';
import { formatPhoneNumber } from '@utils/phone';

import { AddressCard } from '../components/AddressCard';
import { PendingChangeCard } from '../components/PendingChangeCard';
import { ProfileCard } from '../components/ProfileCard';

export function BusinessProfileScreen({
  navigation,
}: PrivateScreenProps<'BusinessProfile'>) {
  const vendor = useVendor();
  const { cuisine, phone, hygieneRating, hygieneRegisterId } = vendor;
  // Before approval, the details are edited by resubmitting the application.
  const editRouteName =
    vendor.verificationStatus === 'approved' ? 'EditProfile' : 'Onboarding';

  return (
    <ScrollScreen
      header={<AppBar title="Business profile" />}
      footer={
        <Button
          label="Edit profile"
          icon={Pencil}
          variant="secondary"
          onPress={() => navigation.navigate(editRouteName)}
        />
      }
      onRefresh={refreshVendor}
    >
      <ProfileCard vendor={vendor} />
      {vendor.pendingChange && (
        <PendingChangeCard change={vendor.pendingChange} />
      )}
      <AddressCard vendor={vendor} />
      <ListCard>
        {cuisine !== null && (
          <ListRow icon={Soup} title="Cuisine" subtitle={cuisine} />
        )}
        {phone !== null && (
          <ListRow
            icon={Phone}
            title="Phone number"
            subtitle={formatPhoneNumber(phone)}
          />
        )}
        {hygieneRating !== null && (
          <ListRow
            icon={ShieldCheck}
            title={`Hygiene rating ${hygieneRating}`}
            subtitle={`${HYGIENE_RATING_LABELS[hygieneRating]} · register ID ${hygieneRegisterId}`}
          />
        )}
      </ListCard>
    </ScrollScreen>
  );
}
