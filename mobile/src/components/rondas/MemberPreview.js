import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Row } from '../ui';
import { AvatarStack } from '../users/AvatarStack';

/** @param {{ronda: import('../../api/schema').RondaResponse}} props */
export function MemberPreview({ ronda }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.container}>
      <AvatarStack users={ronda.memberPreview} />
      <AppText variant="caption" color="onSurfaceVariant">
        {t('rondas.memberCount', { count: ronda.memberCount })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
});
