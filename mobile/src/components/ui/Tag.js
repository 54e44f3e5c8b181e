import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { TONES } from './tones';
import { radii, spacing, useTheme } from '../../theme';

export function Tag({ label, icon, tone = 'positive', style }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="tag" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.full },
});
