import { useTranslation } from 'react-i18next';

import { useListReactionsInfiniteQuery } from '../../api/reactions';
import { AppText, EmptyState, PagedList, Screen, ScreenHeader } from '../../components/ui';
import { UserRow } from '../../components/users/UserRow';
import { REACTION_EMOJIS } from '../../lib/reactions';

export function PostReactionsScreen({ route }) {
  const { t } = useTranslation();
  const reactionsQuery = useListReactionsInfiniteQuery(route.params.postId);
  return (
    <Screen>
      <ScreenHeader title={t('reactions.title')} />
      <PagedList
        isGrouped
        query={reactionsQuery}
        keyExtractor={({ user }) => user.id}
        renderItem={({ user, kind }) => (
          <UserRow
            user={user}
            aria-label={`${user.displayName}, ${t(`reactions.kinds.${kind}`)}`}
            trailing={<AppText variant="heading">{REACTION_EMOJIS[kind]}</AppText>}
          />
        )}
        emptyState={<EmptyState artwork="gourd" title={t('reactions.empty')} />}
      />
    </Screen>
  );
}
