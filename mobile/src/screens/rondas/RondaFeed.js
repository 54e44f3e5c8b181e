import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RondaOverview } from './RondaOverview';
import { RondaPostItem } from './RondaPostItem';
import { useListRondaPostsInfiniteQuery, useRecordRondaVisitMutation } from '../../api/rondas';
import {
  CHECKIN_BUTTON_CLEARANCE,
  FloatingCheckinButton,
} from '../../components/checkins/FloatingCheckinButton';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { LivePostList } from '../../components/posts/LivePostList';
import { MemberPreview } from '../../components/rondas/MemberPreview';
import { StoryList } from '../../components/stories/StoryList';
import { Button, Card, EmptyState, Icon, Row, SectionHeader } from '../../components/ui';
import { useRefresh } from '../../hooks/useRefresh';
import { radii, spacing } from '../../theme';

function MemberActions({ ronda }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeParams = { rondaId: ronda.id };
  return (
    <Row wrap align="stretch">
      <Card style={styles.members} onPress={() => navigation.navigate('RondaMembers', routeParams)}>
        <MemberPreview ronda={ronda} />
        <Icon name="chevron-forward" size={18} color="onSurfaceSubtle" />
      </Card>
      {ronda.role === 'owner' && (
        <Button
          variant="tonal"
          icon="person-add-outline"
          label={t('rondas.invite.action')}
          onPress={() => navigation.navigate('RondaInvite', routeParams)}
          style={styles.invite}
        />
      )}
    </Row>
  );
}

/** Resets the count of new check-ins whenever the screen shows a newer post. */
function useVisitRecording(rondaId, newestPostId) {
  const isFocused = useIsFocused();
  const [recordVisit] = useRecordRondaVisitMutation();
  // After a failure the count stays, until the next visit.
  useEffect(() => {
    if (isFocused && newestPostId) recordVisit(rondaId);
  }, [isFocused, newestPostId, recordVisit, rondaId]);
}

/** Ronda Detail for a member. @param {{ronda: import('../../api/schema').RondaResponse}} props */
export function RondaFeed({ ronda }) {
  const { t } = useTranslation();
  const postsQuery = useListRondaPostsInfiniteQuery(ronda.id, { refetchOnMountOrArgChange: true });
  const refreshRonda = useRefresh(['Ronda', 'PostList']);
  useVisitRecording(ronda.id, postsQuery.currentData?.pages[0].items[0]?.id);

  return (
    <>
      <LivePostList
        url={`/rondas/${ronda.id}/posts`}
        query={postsQuery}
        onRefresh={refreshRonda}
        renderItem={(post) => <RondaPostItem ronda={ronda} post={post} />}
        bottomClearance={CHECKIN_BUTTON_CLEARANCE}
        header={
          <>
            <OfflineBanner />
            <RondaOverview ronda={ronda} showsMemberCount={false} />
            <MemberActions ronda={ronda} />
            {!ronda.hidden && <StoryList rondaId={ronda.id} />}
            <SectionHeader title={t('rondas.checkins')} />
          </>
        }
        emptyState={
          <EmptyState
            isCompact
            artwork="gourd"
            title={t('rondas.noPostsTitle')}
            message={t('rondas.noPostsMessage')}
          />
        }
      />
      {!ronda.hidden && <FloatingCheckinButton routeParams={{ rondaId: ronda.id }} />}
    </>
  );
}

const styles = StyleSheet.create({
  members: {
    flexGrow: 10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  invite: { flexGrow: 1 },
});
