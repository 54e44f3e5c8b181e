import { useTranslation } from 'react-i18next';

import { RatingStars, RatingValue } from '../catalog/Rating';
import { VariantBanner } from '../catalog/VariantBanner';
import { PostPhoto } from '../media/PostPhoto';
import { AppText, Column, Notice } from '../ui';
import { AxisMeters } from './AxisMeters';

/**
 * @param {object} props
 * @param {import('../../api/posts').Post} props.post
 * @param {boolean} [props.showsVariant] False in a list of one variant's reviews.
 */
export function PostBody({ post, showsVariant = true, maxLineCount, onPressVariant }) {
  const { t } = useTranslation();
  const isReview = post.type === 'review';
  const rating = isReview ? (
    <RatingStars rating={post.overall} />
  ) : (
    <RatingValue rating={post.variant.rating} />
  );

  return (
    <Column>
      {post.hidden && (
        <Notice tone="warning" icon="eye-off-outline" message={t('common.hiddenByModerator')} />
      )}
      {Boolean(post.note) && <AppText numberOfLines={maxLineCount}>{post.note}</AppText>}
      {post.photoUrl && <PostPhoto post={post} isPreview={maxLineCount !== undefined} />}
      {showsVariant ? (
        <VariantBanner
          variant={post.variant}
          detail={post.store && t('stores.fromStore', { name: post.store.name })}
          trailing={rating}
          // Five stars and a chevron leave too little width for the brand name at 320 pt.
          hasChevron={Boolean(onPressVariant) && !isReview}
          onPress={onPressVariant}
        />
      ) : (
        rating
      )}
      {Boolean(post.text) && <AppText numberOfLines={maxLineCount}>{post.text}</AppText>}
      {isReview && <AxisMeters review={post} />}
    </Column>
  );
}
