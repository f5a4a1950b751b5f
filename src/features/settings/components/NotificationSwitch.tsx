import type { LucideIcon } from 'lucide-react-native';

import type { Vendor } from '@api/endpoints/vendor';
import { getErrorMessage } from '@api/errors';
import { showErrorToast, SwitchRow } from '@components/ui';
import { useVendor } from '@features/auth/hooks/useVendor';

import { useUpdateVendor } from '../hooks/useUpdateVendor';

interface NotificationSwitchProps {
  name: Extract<keyof Vendor, `notify${string}`>;
  label: string;
  subtitle: string;
  icon: LucideIcon;
}

/** Moves at once, and moves back if the server does not store the change. */
export function NotificationSwitch({
  name,
  ...rowProps
}: NotificationSwitchProps) {
  const vendor = useVendor();
  const update = useUpdateVendor();
  const pendingValue = update.isPending ? update.variables[name] : undefined;

  function saveValue(value: boolean): void {
    update
      .mutateAsync({ [name]: value })
      .catch(error =>
        showErrorToast("That change wasn't saved", getErrorMessage(error)),
      );
  }

  return (
    <SwitchRow
      {...rowProps}
      value={pendingValue ?? vendor[name]}
      onChange={saveValue}
    />
  );
}
