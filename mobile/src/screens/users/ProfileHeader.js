import { StyleSheet } from 'react-native';

import { AppText, Avatar, Column, Row } from '../../components/ui';
import { spacing } from '../../theme';

/** @param {{profile: import('../../api/schema').ProfileResponse, action: React.ReactNode}} props */
export function ProfileHeader({ profile, action }) {
  return (
    <Row gap="md" style={styles.header}>
      <Avatar user={profile} size={72} />
      <Column gap="none" flex={1}>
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
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
});
