import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useJoinPublicRonda } from './useJoinPublicRonda';
import { RondaThumbnail } from '../../components/rondas/RondaCover';
import {
  AppText,
  Button,
  Column,
  EmptyState,
  PagedList,
  Row,
  Tag,
  Touchable,
} from '../../components/ui';
import { useAuthGuard } from '../../navigation/AuthGuard';
import { spacing } from '../../theme';

function PublicRondaRow({ ronda }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { joinRonda, isJoining } = useJoinPublicRonda(ronda);
  return (
    <Row>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('RondaDetail', { rondaId: ronda.id })}
      >
        <RondaThumbnail ronda={ronda} />
        <Column gap="none" flex={1}>
          <AppText variant="rowTitle">{ronda.name}</AppText>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {ronda.description || t(`rondas.topics.${ronda.topic}`)}
          </AppText>
          <AppText variant="caption" color="onSurfaceSubtle">
            {t('rondas.memberCount', { count: ronda.memberCount })}
          </AppText>
        </Column>
      </Touchable>
      {ronda.role ? (
        <Tag tone="neutral" icon="checkmark" label={t('rondas.joined')} />
      ) : (
        <Button
          isCompact
          variant="tonal"
          label={t('rondas.join')}
          aria-label={t('rondas.joinNamed', { name: ronda.name })}
          disabled={isJoining}
          onPress={joinRonda}
        />
      )}
    </Row>
  );
}

/** Takes the props of `PagedList`. */
export function PublicRondaList({ emptyTitle, ...listProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAuth = useAuthGuard();
  const createAction = {
    label: t('rondas.createRonda'),
    onPress: () => requireAuth(() => navigation.navigate('CreateRonda')),
  };
  return (
    <PagedList
      isGrouped
      renderItem={(ronda) => <PublicRondaRow ronda={ronda} />}
      emptyState={
        <EmptyState
          isCompact
          artwork="sprigs"
          title={emptyTitle}
          message={t('rondas.noneFoundMessage')}
          actions={[createAction]}
        />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
