import type { StyleProp, ViewStyle } from 'react-native';
import { RefusedActionBanner } from '@features/actionQueue/components/RefusedActionBanner';
import { KeepOpenBanner } from '@features/alerts/components/KeepOpenBanner';
import { NotificationBanner } from '@features/alerts/components/NotificationBanner';
import { UpdateBanner } from '@features/appUpdate/components/UpdateBanner';
import { OfflineBanner } from './OfflineBanner';

interface StatusBannersProps {
  /** Applied to each visible banner, for a parent without gutters or a gap. */
  bannerStyle?: StyleProp<ViewStyle>;
}

/** Every tab renders this under its header. It occupies no space when empty. */
export function StatusBanners({ bannerStyle }: StatusBannersProps) {
  return (
    <>
      <OfflineBanner style={bannerStyle} />
      <RefusedActionBanner style={bannerStyle} />
      <NotificationBanner style={bannerStyle} />
      <KeepOpenBanner style={bannerStyle} />
      <UpdateBanner style={bannerStyle} />
    </>
  );
}
