import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { createThemedStyles, radii, spacing } from '../../theme';

/**
 * `leading` (or `icon`) and `trailing` are part of the row's touch target. `action` is a separate
 * control beside it, such as a Follow button.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  hasChevron = false,
  isDestructive = false,
  ...touchableProps
}) {
  const styles = useStyles();
  const Container = touchableProps.onPress ? Touchable : View;
  const color = isDestructive ? 'error' : 'onSurface';
  return (
    <Row>
      <Container style={styles.row} {...touchableProps}>
        {icon && (
          <View style={[styles.iconCircle, isDestructive && styles.destructiveCircle]}>
            <Icon name={icon} color={color} />
          </View>
        )}
        {leading}
        <Column gap="none" flex={1}>
          <AppText variant="rowTitle" color={color}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="onSurfaceSubtle">
              {subtitle}
            </AppText>
          )}
        </Column>
        {trailing}
        {hasChevron && <Icon name="chevron-forward" size={18} color="onSurfaceSubtle" />}
      </Container>
      {action}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  iconCircle: { padding: 9, borderRadius: radii.full, backgroundColor: colors.surfaceVariant },
  destructiveCircle: { backgroundColor: colors.errorContainer },
}));
