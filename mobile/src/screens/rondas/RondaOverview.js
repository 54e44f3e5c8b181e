import { useTranslation } from 'react-i18next';

import { RondaCover } from '../../components/rondas/RondaCover';
import { AppText, Notice, Row, Tag } from '../../components/ui';

/** What a non-member may see. @param {{ronda: import('../../api/schema').RondaSummary}} props */
export function RondaOverview({ ronda, showsMemberCount = true }) {
  const { t } = useTranslation();
  return (
    <>
      <RondaCover isLarge ronda={ronda} />
      {ronda.hidden && <Notice tone="warning" message={t('common.hiddenByModerator')} />}
      {ronda.description !== '' && <AppText color="onSurfaceVariant">{ronda.description}</AppText>}
      {showsMemberCount && (
        <Row>
          <Tag
            tone="neutral"
            icon="people-outline"
            label={t('rondas.memberCount', { count: ronda.memberCount })}
          />
        </Row>
      )}
    </>
  );
}
