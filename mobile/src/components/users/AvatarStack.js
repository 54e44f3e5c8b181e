import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Avatar, Row } from '../ui';

const MAX_AVATAR_COUNT = 3;

/** Overlapping avatars of the first users. @param {{users: import('../../api/schema').UserSummary[]}} props */
export function AvatarStack({ users }) {
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.stack}>
      {users.slice(0, MAX_AVATAR_COUNT).map((user) => (
        <View key={user.id} style={styles.border}>
          <Avatar user={user} size={26} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { paddingLeft: spacing.sm },
  border: {
    marginLeft: -spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.full,
    borderColor: colors.surface,
  },
}));
