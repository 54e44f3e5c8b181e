import { useTranslation } from 'react-i18next';

import { CommunityGuestState } from './CommunityGuestState';
import { useListBlockedUsersInfiniteQuery, useUnblockUserMutation } from '../../api/blocks';
import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
  useActionSheet,
  useToast,
} from '../../components/ui';
import { UserRow } from '../../components/users/UserRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';

function UnblockButton({ user }) {
  const { t } = useTranslation();
  const { confirmAction } = useActionSheet();
  const { showResult } = useToast();
  const [unblockUser, { isLoading }] = useUnblockUserMutation();
  const name = user.displayName;

  function confirmUnblock() {
    confirmAction({
      title: t('blocks.unblockTitle', { name }),
      message: t('blocks.unblockMessage'),
      confirmLabel: t('blocks.unblock'),
      isDestructive: false,
      onConfirm: () => showResult(unblockUser(user.id), t('blocks.unblocked', { name })),
    });
  }

  return (
    <Button
      isCompact
      variant="secondary"
      label={t('blocks.unblock')}
      aria-label={`${t('blocks.unblock')}, ${name}`}
      isLoading={isLoading}
      onPress={confirmUnblock}
    />
  );
}

function BlockedUserList() {
  const { t } = useTranslation();
  const usersQuery = useListBlockedUsersInfiniteQuery();
  return (
    <PagedList
      isGrouped
      query={usersQuery}
      // A blocked user's profile cannot be opened.
      renderItem={(user) => (
        <UserRow user={user} onPress={undefined} action={<UnblockButton user={user} />} />
      )}
      emptyState={
        <EmptyState
          artwork="sprigs"
          title={t('blocks.emptyTitle')}
          message={t('blocks.emptyMessage')}
        />
      }
    />
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  return (
    <Screen>
      <ScreenHeader title={t('blocks.title')} />
      {currentUser ? <BlockedUserList /> : <CommunityGuestState />}
    </Screen>
  );
}
