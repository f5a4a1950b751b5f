import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { Linking } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner, showErrorToast } from '@components/ui';

import { useUpdateUrl } from '../hooks/useUpdateUrl';

interface UpdateBannerProps {
  style?: StyleProp<ViewStyle>;
}

function openStorePage(url: string): void {
  Linking.openURL(url).catch(() =>
    showErrorToast(
      "We couldn't open the store",
      'Search for Nowtleft in your app store.',
    ),
  );
}

export function UpdateBanner({ style }: UpdateBannerProps) {
  const updateUrl = useUpdateUrl();
  if (updateUrl === null) {
    return null;
  }

  return (
    <Banner
      icon={CircleArrowUp}
      message="A new version is ready."
      action={{ label: 'Update', onPress: () => openStorePage(updateUrl) }}
      style={style}
    />
  );
}
