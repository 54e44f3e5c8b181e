import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CommunityGuestState } from './CommunityGuestState';
import { useSearchUsersInfiniteQuery } from '../../api/users';
import {
  Column,
  DebouncedSearchField,
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/ui';
import { SuggestedUsers } from '../../components/users/SuggestedUsers';
import { UserListingRow } from '../../components/users/UserListingRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { spacing } from '../../theme';

function SearchResults({ query }) {
  const { t } = useTranslation();
  const usersQuery = useSearchUsersInfiniteQuery(query);
  return (
    <PagedList
      isGrouped
      query={usersQuery}
      renderItem={(user) => <UserListingRow user={user} />}
      emptyState={
        <EmptyState
          artwork="sprigs"
          title={t('userSearch.noResultsTitle')}
          message={t('userSearch.noResultsMessage')}
        />
      }
    />
  );
}

function UserSearch() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <Column style={styles.searchField}>
        <DebouncedSearchField autoFocus label={t('userSearch.label')} onChangeQuery={setQuery} />
      </Column>
      {query === '' ? (
        <ScrollContent>
          <SuggestedUsers
            emptyState={<EmptyState artwork="circle" title={t('userSearch.prompt')} />}
          />
        </ScrollContent>
      ) : (
        <SearchResults query={query} />
      )}
    </>
  );
}

export function UserSearchScreen() {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  return (
    <Screen>
      <ScreenHeader title={t('userSearch.title')} />
      {currentUser ? <UserSearch /> : <CommunityGuestState />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
