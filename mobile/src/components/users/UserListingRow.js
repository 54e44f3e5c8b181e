import { useTranslation } from 'react-i18next';

import { FollowButton } from './FollowButton';
import { UserRow } from './UserRow';

/** @param {{user: import('../../api/schema').UserListing}} props */
export function UserListingRow({ user }) {
  const { t } = useTranslation();
  return (
    <UserRow
      user={user}
      subtitle={t('ratings.reviewCount', { count: user.reviewCount })}
      action={<FollowButton isCompact user={user} />}
    />
  );
}
