import { StyleSheet } from 'react-native';

import { borderWidths, colors } from '../theme';
import { useAnnouncement } from '../utils/useAnnouncement';
import Banner from './Banner';

const TITLE = 'No connection';

export default function OfflineBanner({ style }) {
  useAnnouncement(TITLE);

  return (
    <Banner
      accessible
      role="alert"
      icon="wifi"
      title={TITLE}
      message="Check your Wi-Fi or mobile data."
      style={[styles.banner, style]}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.accentInspection,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
  },
});
