import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { TextButton } from './Button';
import { Row } from './Layout';
import { spacing } from '../../theme';

/** @param {{title: string, caption?: string, action?: {label: string, onPress: Function}}} props */
export function SectionHeader({ title, caption, action, style }) {
  return (
    <Row justify="space-between" style={style}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {Boolean(caption) && (
        <AppText variant="caption" color="onSurfaceSubtle" align="right">
          {caption}
        </AppText>
      )}
      {action && <TextButton {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Keeps the touch target without making the header taller.
  action: { marginVertical: -spacing.sm },
});
