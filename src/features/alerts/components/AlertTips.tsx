import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { ListCard, ListRow } from '@components/ui';
import { useVendor } from '@features/auth/hooks/useVendor';
import { useServices } from '@services/ServicesContext';

const PLATFORM_TIPS = {
  ios: [
    {
      icon: Smartphone,
      title: 'Keep Nowtleft open',
      subtitle:
        "An iPhone can't alert you while it's locked or in another app.",
    },
    {
      icon: BatteryCharging,
      title: 'Leave it on a charger',
      subtitle: 'The screen stays on while you sell.',
    },
  ],
  android: [
    {
      icon: BatteryCharging,
      title: 'Leave it on a charger',
      subtitle: 'On battery, a locked phone can doze off and alert you late.',
    },
    {
      icon: BatteryWarning,
      title: 'Turn off battery optimisation',
      subtitle:
        'In Settings, open Apps, Nowtleft, Battery and choose Unrestricted.',
    },
  ],
};

/** Explains what this phone needs in order to deliver every alert. */
export function AlertTips() {
  const { platform } = useServices().config;
  const { notifyUnseenByEmail } = useVendor();

  return (
    <ListCard>
      {PLATFORM_TIPS[platform].map(tip => (
        <ListRow key={tip.title} {...tip} />
      ))}
      <ListRow
        icon={Volume2}
        title="Turn the volume up"
        subtitle="Orders and arrivals repeat every 30 seconds until someone taps."
      />
      {notifyUnseenByEmail && (
        <ListRow
          icon={Mail}
          title="We'll email as a backup"
          subtitle="If an alert goes unseen for 2 minutes."
        />
      )}
    </ListCard>
  );
}
