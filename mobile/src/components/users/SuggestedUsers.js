import { useTranslation } from 'react-i18next';

import { useListSuggestedUsersQuery } from '../../api/users';
import { Column, ListGroup, QueryView, RowsSkeleton, SectionHeader } from '../ui';
import { UserListingRow } from './UserListingRow';

/** `action` is that of the `SectionHeader`. `emptyState` replaces a section without suggestions. */
export function SuggestedUsers({ action, emptyState = null }) {
  const { t } = useTranslation();
  const usersQuery = useListSuggestedUsersQuery();
  if (usersQuery.currentData?.length === 0) return emptyState;
  return (
    <Column>
      <SectionHeader title={t('userSearch.suggestions')} action={action} />
      <QueryView isCompact query={usersQuery} skeleton={<RowsSkeleton rowCount={3} />}>
        {(users) => (
          <ListGroup>
            {users.map((user) => (
              <UserListingRow key={user.id} user={user} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Column>
  );
}
