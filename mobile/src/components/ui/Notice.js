import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { TONES } from './tones';
import { radii, spacing, useTheme } from '../../theme';

const DEFAULT_ICONS = {
  positive: 'checkmark-circle-outline',
  warning: 'information-circle-outline',
  error: 'alert-circle-outline',
  neutral: 'information-circle-outline',
};

export function Notice({ message, tone = 'neutral', icon = DEFAULT_ICONS[tone], style }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row
      accessible
      role={tone === 'error' ? 'alert' : undefined}
      gap="md"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={foreground} />
      <AppText variant="label" color={foreground}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
});
