import { useTranslation } from 'react-i18next';

import { useSetFollowMutation } from '../../api/follows';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { useAuthGuard } from '../../navigation/AuthGuard';
import { Button } from '../ui';

/**
 * Renders nothing for the current user.
 *
 * @param {object} props
 * @param {import('../../api/schema').UserListing | import('../../api/schema').ProfileResponse} props.user
 * @param {boolean} [props.isCompact] For a row of a list.
 */
export function FollowButton({ user, isCompact = false }) {
  const { t } = useTranslation();
  const requireAuth = useAuthGuard();
  const isCurrentUser = useCurrentUser()?.id === user.id;
  const [setFollow] = useSetFollowMutation();
  const [isFollowed, setIsFollowed] = useOptimisticValue(
    `follow/${user.id}`,
    user.isFollowed,
    (value) => setFollow({ userId: user.id, isFollowed: value }),
  );
  if (isCurrentUser) return null;

  const followLabel = user.followsViewer ? t('follows.followBack') : t('follows.follow');
  const followVariant = isCompact ? 'tonal' : 'primary';
  const label = isFollowed ? t('follows.followed') : followLabel;
  return (
    <Button
      isCompact={isCompact}
      variant={isFollowed ? 'secondary' : followVariant}
      icon={isFollowed && !isCompact ? 'checkmark' : undefined}
      label={label}
      aria-label={`${label}, ${user.displayName}`}
      onPress={() => requireAuth(() => setIsFollowed(!isFollowed))}
    />
  );
}
