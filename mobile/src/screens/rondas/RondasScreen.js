import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { JoinedRondas } from './JoinedRondas';
import { PublicRondaList } from './PublicRondaList';
import { TopicFilter } from './TopicFilter';
import { RONDA_TAGS, useListPublicRondasInfiniteQuery } from '../../api/rondas';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { Button, Column, IconButton, Screen, SectionHeader, TabHeader } from '../../components/ui';
import { useRefresh } from '../../hooks/useRefresh';
import { useAuthGuard } from '../../navigation/AuthGuard';

// Below this width, two labelled buttons would truncate the title.
const MIN_WIDTH_FOR_LABELS = 360;

export function RondasScreen({ navigation }) {
  const { t } = useTranslation();
  const requireAuth = useAuthGuard();
  const { width, fontScale } = useWindowDimensions();
  const [topic, setTopic] = useState(null);
  const publicRondasQuery = useListPublicRondasInfiniteQuery({ topic, excludeJoined: true });
  const refreshRondas = useRefresh(RONDA_TAGS);
  const openCreateForm = () => requireAuth(() => navigation.navigate('CreateRonda'));

  return (
    <Screen>
      <TabHeader title={t('tabs.rondas')}>
        <Button
          isCompact
          variant="secondary"
          label={t('rondas.enterCode')}
          onPress={() => requireAuth(() => navigation.navigate('EnterInviteCode'))}
        />
        {width / fontScale < MIN_WIDTH_FOR_LABELS ? (
          <IconButton
            icon="add"
            color="primary"
            label={t('rondas.create')}
            onPress={openCreateForm}
          />
        ) : (
          <Button isCompact icon="add" label={t('rondas.create')} onPress={openCreateForm} />
        )}
      </TabHeader>
      <PublicRondaList
        query={publicRondasQuery}
        onRefresh={refreshRondas}
        emptyTitle={t('rondas.noneToDiscoverTitle')}
        header={
          <>
            <OfflineBanner />
            <JoinedRondas />
            <Column gap="sm">
              <SectionHeader
                title={t('rondas.discover')}
                action={{
                  label: t('common.search'),
                  onPress: () => navigation.navigate('RondaSearch'),
                }}
              />
              <TopicFilter value={topic} onChange={setTopic} />
            </Column>
          </>
        }
      />
    </Screen>
  );
}
