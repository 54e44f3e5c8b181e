import { StyleSheet } from 'react-native';

import { Row } from '../../components/ui';
import { spacing } from '../../theme';

/** Text buttons side by side, or stacked where they do not fit. */
export function AuthLinks({ children }) {
  return (
    <Row wrap gap="none" justify="center" style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.xl },
});
