import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MemberPreview } from '../../components/rondas/MemberPreview';
import { RondaCover } from '../../components/rondas/RondaCover';
import { Card, Row, Tag } from '../../components/ui';
import { spacing } from '../../theme';

const MAX_SHOWN_COUNT = 99;

function describeUpdates(t, { newCheckinCount, newStoryCount }) {
  if (newCheckinCount > MAX_SHOWN_COUNT) {
    return t('rondas.manyNewCheckins', { maxCount: MAX_SHOWN_COUNT });
  }
  if (newCheckinCount > 0) return t('rondas.newCheckinCount', { count: newCheckinCount });
  return newStoryCount > 0 ? t('rondas.newStoryCount', { count: newStoryCount }) : null;
}

/** @param {{ronda: import('../../api/schema').JoinedRondaResponse}} props */
export function JoinedRondaCard({ ronda }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updatesLabel = describeUpdates(t, ronda);
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('RondaDetail', { rondaId: ronda.id })}
    >
      <RondaCover ronda={ronda} />
      <Row wrap justify="space-between" style={styles.footer}>
        <MemberPreview ronda={ronda} />
        {updatesLabel && <Tag label={updatesLabel} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  footer: { paddingHorizontal: spacing.md, paddingVertical: 10 },
});
