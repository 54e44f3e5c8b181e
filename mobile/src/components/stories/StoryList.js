import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Row } from '../ui';
import { StoryCircle, StoryCircleSkeleton } from './StoryCircle';
import { useStoryGroups } from './useStoryGroups';
import { useResumeEffect } from '../../hooks/useForeground';
import { useRefresh } from '../../hooks/useRefresh';
import { findStartStory } from '../../lib/stories';

function GroupCircle({ group: { name, type, stories, unseenCount }, rondaId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startStory = findStartStory(stories);
  const labels = { own: t('stories.own'), author: name.split(' ')[0], ronda: name };
  return (
    <StoryCircle
      label={labels[type]}
      aria-label={type === 'own' ? labels.own : t('stories.group', { name, count: unseenCount })}
      mediaUrl={(unseenCount > 0 ? startStory : stories.at(-1)).mediaUrl}
      isUnseen={unseenCount > 0}
      onPress={() => navigation.navigate('StoryViewer', { storyId: startStory.id, rondaId })}
    />
  );
}

function LoadStatus({ query }) {
  const { t } = useTranslation();
  if (query.currentData) return null;
  if (query.isError && !query.isFetching) {
    return (
      <StoryCircle
        icon="refresh"
        label={t('common.retry')}
        aria-label={t('stories.retryList')}
        onPress={query.refetch}
      />
    );
  }
  return (
    <Row accessible role="progressbar" aria-label={t('common.loading')} align="flex-start">
      <StoryCircleSkeleton />
      <StoryCircleSkeleton />
      <StoryCircleSkeleton />
    </Row>
  );
}

/** The stories row of Feed or, with `rondaId`, of a joined Ronda. A guest sees nothing. */
export function StoryList({ rondaId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, groups } = useStoryGroups(rondaId);
  useResumeEffect(useRefresh(['StoryList']));
  if (query.isUninitialized) return null;

  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={groups}
      renderItem={({ item }) => <GroupCircle group={item} rondaId={rondaId} />}
      ListHeaderComponent={
        <StoryCircle
          icon="add"
          label={groups[0]?.type === 'own' ? t('stories.addShort') : t('stories.own')}
          aria-label={t('stories.add')}
          onPress={() => navigation.navigate('StoryComposer', { rondaId })}
        />
      }
      ListFooterComponent={<LoadStatus query={query} />}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: 14 },
});
