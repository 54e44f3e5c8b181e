import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import { AppText, Avatar, Row } from '../ui';

/** @param {{ronda: import('../../api/schema').RondaResponse}} props */
export function MemberPreview({ ronda }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.container}>
      <Row gap="none">
        {ronda.memberPreview.map((user, index) => (
          <View key={user.id} style={[styles.avatar, index > 0 && styles.overlapping]}>
            <Avatar user={user} size={28} />
          </View>
        ))}
      </Row>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('rondas.memberCount', { count: ronda.memberCount })}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexShrink: 1 },
  avatar: { padding: 2, borderRadius: radii.full, backgroundColor: colors.surface },
  overlapping: { marginLeft: -10 },
}));
