import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { spacing } from '../../theme';
import { EmptyStateArt } from '../art/EmptyStateArt';

// In a shorter window, the regular layout puts the actions behind the tab bar.
const MIN_REGULAR_WINDOW_HEIGHT = 650;

/**
 * @param {object} props
 * @param {'table' | 'gourd' | 'sprigs' | 'thermos' | 'circle'} [props.artwork]
 * @param {{label: string, onPress: Function}[]} [props.actions] The first one is primary.
 * @param {boolean} [props.isCompact] For a section of a screen.
 */
export function EmptyState({ artwork = 'table', title, message, actions = [], isCompact = false }) {
  const { height } = useWindowDimensions();
  const isSmall = isCompact || height < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <Column align="center" style={isSmall ? styles.compact : styles.regular}>
      <EmptyStateArt composition={artwork} width={isSmall ? 120 : 230} />
      <Column gap="xs">
        <AppText role="heading" variant={isSmall ? 'rowTitle' : 'heading'} align="center">
          {title}
        </AppText>
        {message && (
          <AppText color="onSurfaceVariant" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {actions.length > 0 && (
        <Row wrap justify="center">
          {actions.map((action, index) => (
            <Button
              key={action.label}
              variant={index === 0 ? 'primary' : 'secondary'}
              isCompact={isSmall}
              style={styles.button}
              {...action}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  regular: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  button: { minWidth: 112 },
  compact: { paddingVertical: spacing.sm },
});
