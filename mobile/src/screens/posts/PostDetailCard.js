import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReactionSummary } from './ReactionSummary';
import { PostBody } from '../../components/posts/PostBody';
import { PostFooter } from '../../components/posts/PostFooter';
import { PostHeader } from '../../components/posts/PostHeader';
import { PostMenuButton } from '../../components/posts/PostMenuButton';
import { StoreLink } from '../../components/stores/StoreLink';
import { AppText, Card } from '../../components/ui';
import { useLocale } from '../../i18n/LocaleProvider';

/** @param {{post: import('../../api/posts').Post, onPressComments: () => void}} props */
export function PostDetailCard({ post, onPressComments }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const navigation = useNavigation();
  const { variant } = post;

  const details = [formatDate(post.consumedAt ?? post.createdAt, 'dateTime')];
  if (post.type === 'checkin') details.push(t(`audiences.${post.audience}.name`));
  if (post.type === 'review' && post.updatedAt !== post.createdAt) details.push(t('posts.edited'));

  return (
    <Card role="article">
      <PostHeader post={post}>
        <PostMenuButton post={post} onRemoved={navigation.goBack} />
      </PostHeader>
      <PostBody
        post={post}
        onPressVariant={() =>
          navigation.navigate('BrandDetail', { brandId: variant.brand.id, variantId: variant.id })
        }
      />
      {post.store && <StoreLink store={post.store} />}
      <AppText variant="caption" color="onSurfaceSubtle">
        {details.join(' · ')}
      </AppText>
      <PostFooter post={post} onPressComments={onPressComments} />
      <ReactionSummary post={post} />
    </Card>
  );
}
