import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { artColors, useTheme } from '../../theme';
import { GourdLogo } from '../art/Gourd';
import { Icon } from '../ui';

const BADGE_DESIGNS = {
  first_sip: { color: artColors.green, icon: 'cafe' },
  explorer: { color: artColors.lake, icon: 'compass' },
  critic: { color: artColors.berry, icon: 'create' },
  streak_7: { color: artColors.ember, icon: 'flame' },
  globetrotter: { color: artColors.violet, icon: 'earth' },
  circle_founder: { color: artColors.ochre, icon: 'people' },
};
const SCALLOP_ANGLES = Array.from({ length: 16 }, (_, index) => (index * Math.PI) / 8);

/** @param {{badge: import('../../api/schema').BadgeResponse, size: number}} props */
export function BadgeArt({ badge, size }) {
  const { colors } = useTheme();
  const { color, icon } = BADGE_DESIGNS[badge.code];
  const isEarned = badge.earnedAt !== null;
  const centerColor = isEarned ? artColors.paper : colors.surface;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <G fill={isEarned ? color : colors.outline}>
          {SCALLOP_ANGLES.map((angle) => (
            <Circle key={angle} cx={39 * Math.cos(angle)} cy={39 * Math.sin(angle)} r={9.5} />
          ))}
          <Circle r={41} />
        </G>
        <Circle r={36} fill="none" stroke={centerColor} strokeWidth={1.5} strokeDasharray="3 3.3" />
        <Circle r={30} fill={centerColor} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        {isEarned && badge.code === 'first_sip' ? (
          <GourdLogo height={size * 0.48} />
        ) : (
          <Icon name={icon} size={size * 0.36} color={isEarned ? color : 'onSurfaceSubtle'} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
