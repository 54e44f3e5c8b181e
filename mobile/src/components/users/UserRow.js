import { Avatar, ListRow } from '../ui';
import { useOpenProfile } from './useOpenProfile';

/**
 * Opens the user's profile. Also takes the props of `ListRow`.
 * @param {{user: import('../../api/schema').UserSummary}} props
 */
export function UserRow({ user, ...rowProps }) {
  const openProfile = useOpenProfile();
  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.displayName}
      onPress={() => openProfile(user.id)}
      {...rowProps}
    />
  );
}
