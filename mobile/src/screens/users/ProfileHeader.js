import { StyleSheet } from 'react-native';

import { AppText, Avatar, Column, Row, Skeleton } from '../../components/ui';
import { radii, spacing } from '../../theme';

const AVATAR_SIZE = 72;

/**
 * `action` is the control beside the name, and `children` follow the bio.
 * @param {{profile: import('../../api/schema').ProfileResponse}} props
 */
export function ProfileHeader({ profile, action, children }) {
  return (
    <Row gap="md" style={styles.header}>
      <Avatar user={profile} size={AVATAR_SIZE} />
      <Column gap="none" flex={1}>
        <Row align="flex-start">
          <Column gap="none" flex={1} style={styles.name}>
            <AppText role="heading" variant="subtitle">
              {profile.displayName}
            </AppText>
            {profile.bio !== '' && (
              <AppText variant="caption" color="onSurfaceVariant">
                {profile.bio}
              </AppText>
            )}
          </Column>
          {action}
        </Row>
        {children}
      </Column>
    </Row>
  );
}

export function ProfileHeaderSkeleton() {
  return (
    <Row gap="md" style={styles.header}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.full} />
      <Skeleton width="50%" height={24} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
  name: { alignSelf: 'center' },
});
