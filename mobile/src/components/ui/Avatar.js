import { StyleSheet, Text, View } from 'react-native';

import { MediaImage } from './MediaImage';
import { artColors, fontFamilies, getAccentColor, radii } from '../../theme';

/** @param {{user: import('../../api/schema').UserSummary, size?: number}} props */
export function Avatar({ user, size = 40 }) {
  const [initial] = user.displayName.toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: getAccentColor(user.id) },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.42 }]}>
        {initial}
      </Text>
      {/* The initial stays visible until the photo has loaded. */}
      {user.avatarUrl && (
        <MediaImage isThumbnail url={user.avatarUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  initial: { fontFamily: fontFamilies.display, color: artColors.paper },
});
