import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOpenTarget } from '../../components/moderation/useOpenTarget';
import { ListGroup, ListRow } from '../../components/ui';

/** The arguments of `navigate`. A story has none, because its card already shows all of it. */
function getContentRoute({ type, id, postId, brand }) {
  if (postId) return ['PostDetail', { postId }];
  return {
    store: ['StoreDetail', { storeId: id }],
    brand: ['BrandDetail', { brandId: id }],
    variant: ['BrandDetail', { brandId: brand?.id, variantId: id }],
    ronda: ['RondaDetail', { rondaId: id }],
    user: ['UserProfile', { userId: id }],
  }[type];
}

function getEditRoute({ type, id }) {
  return {
    store: ['EditStore', { storeId: id }],
    brand: ['EditBrand', { brandId: id }],
    variant: ['EditVariant', { variantId: id }],
  }[type];
}

/** @param {{target: import('../../api/schema').TargetResponse}} props */
export function TargetLinks({ target }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const { type, id, author, isViewable, availableActions } = target;
  const contentRoute = getContentRoute(target);
  return (
    <ListGroup>
      {isViewable && contentRoute && (
        <ListRow
          hasChevron
          icon="open-outline"
          title={t('moderation.open')}
          onPress={() => navigation.navigate(...contentRoute)}
        />
      )}
      {availableActions.includes('edit') && (
        <ListRow
          hasChevron
          icon="create-outline"
          title={t('common.edit')}
          onPress={() => navigation.navigate(...getEditRoute(target))}
        />
      )}
      {availableActions.includes('merge') && (
        <ListRow
          hasChevron
          icon="git-merge-outline"
          title={t('merges.action')}
          onPress={() => navigation.navigate('MergeCandidates', { targetType: type, targetId: id })}
        />
      )}
      {author && type !== 'user' && (
        <ListRow
          hasChevron
          icon="person-outline"
          title={t('moderation.reviewAuthor')}
          subtitle={author.displayName}
          onPress={() => openTarget('user', author.id)}
        />
      )}
    </ListGroup>
  );
}
