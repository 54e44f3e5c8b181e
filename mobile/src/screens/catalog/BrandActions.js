import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useFindUserReviewQuery } from '../../api/reviews';
import { Button, IconButton, Row, ScreenFooter } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { getReviewKey } from '../../lib/queuedPosts';
import { useAuthGuard } from '../../navigation/AuthGuard';
import { selectQueuedPost } from '../../state/offlineQueue/queueSlice';

export function BrandActions({ variantId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAuth = useAuthGuard();
  const user = useCurrentUser();
  const { currentData: ownReview } = useFindUserReviewQuery(
    { userId: user?.id, variantId },
    { skip: !user },
  );
  const queuedReview = useSelector((state) => selectQueuedPost(state, getReviewKey(variantId)));
  const openForm = (routeName) => requireAuth(() => navigation.navigate(routeName, { variantId }));

  return (
    <ScreenFooter>
      <Row>
        <IconButton
          variant="outlined"
          icon="git-compare-outline"
          label={t('compare.title')}
          onPress={() => navigation.navigate('Compare', { firstId: variantId })}
        />
        <Button
          variant="secondary"
          label={ownReview || queuedReview ? t('reviews.edit') : t('reviews.write')}
          onPress={() => openForm('WriteReview')}
          style={styles.button}
        />
        <Button
          label={t('checkins.checkIn')}
          onPress={() => openForm('Checkin')}
          style={styles.button}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
});
