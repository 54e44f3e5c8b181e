import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { spacing } from '../../theme';
import { EmptyStateArt } from '../art/EmptyStateArt';

/**
 * @param {object} props
 * @param {'table' | 'gourd' | 'sprigs' | 'thermos' | 'circle'} [props.artwork]
 * @param {{label: string, onPress: Function}[]} [props.actions] The first one is primary.
 * @param {boolean} [props.isCompact] For a section of a screen.
 */
export function EmptyState({ artwork = 'table', title, message, actions = [], isCompact = false }) {
  return (
    <Column align="center" style={isCompact ? styles.compact : styles.regular}>
      <EmptyStateArt composition={artwork} width={isCompact ? 120 : 230} />
      <Column gap="xs">
        <AppText role="heading" variant={isCompact ? 'rowTitle' : 'heading'} align="center">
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
              isCompact={isCompact}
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
  button: { minWidth: 128 },
  compact: { padding: spacing.sm },
});
