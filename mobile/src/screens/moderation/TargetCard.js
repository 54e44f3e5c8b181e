import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PackTile } from '../../components/catalog/Pack';
import {
  AppText,
  Avatar,
  Card,
  Column,
  Icon,
  MediaImage,
  Row,
  Skeleton,
  Tag,
} from '../../components/ui';
import { useLocale } from '../../i18n/LocaleProvider';
import { createThemedStyles, radii } from '../../theme';

const THUMBNAIL_SIZE = 48;
const PREVIEW_LINE_COUNT = 3;
const TYPE_ICONS = {
  store: 'storefront-outline',
  comment: 'chatbubble-outline',
  ronda: 'people-outline',
};

function TargetThumbnail({ target }) {
  const styles = useStyles();
  if (target.type === 'user') return <Avatar user={target.author} size={THUMBNAIL_SIZE} />;
  if (target.mediaUrl)
    return <MediaImage isThumbnail url={target.mediaUrl} style={styles.thumbnail} />;
  if (target.brand) return <PackTile variant={{ brand: target.brand }} height={THUMBNAIL_SIZE} />;
  return (
    <View style={styles.thumbnail}>
      <Icon name={TYPE_ICONS[target.type]} size={24} color="primary" />
    </View>
  );
}

function TargetTags({ target: { hidden, status, reportCount, reportReasons } }) {
  const { t } = useTranslation();
  const tags = [
    hidden && { tone: 'warning', icon: 'eye-off-outline', label: t('common.hiddenByModerator') },
    status !== 'active' && { tone: 'warning', label: t(`moderation.statuses.${status}`) },
    reportCount > 0 && {
      tone: 'error',
      icon: 'flag',
      label: t('moderation.reportCount', { count: reportCount }),
    },
    ...reportReasons.map((reason) => ({
      tone: 'neutral',
      label: t(`moderation.reasons.${reason}`),
    })),
  ].filter(Boolean);
  if (tags.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}

/**
 * With `onPress`, a list item whose text is shortened. `children` follow the text.
 * @param {{target: import('../../api/schema').TargetResponse, onPress?: () => void}} props
 */
export function TargetCard({ target, onPress, children }) {
  const { t } = useTranslation();
  const { formatCountry, formatRelativeTime } = useLocale();
  const { type, author, createdAt } = target;
  const title = target.title ?? author.displayName;
  const details = [
    t(`moderation.types.${type}`),
    type === 'brand' && formatCountry(target.brand.country),
    author?.displayName !== title && author?.displayName,
    createdAt && formatRelativeTime(createdAt),
  ];
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <TargetThumbnail target={target} />
        <Column gap="none" flex={1}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="caption" color="onSurfaceSubtle">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color="onSurfaceSubtle" />}
      </Row>
      {target.text !== '' && (
        <AppText numberOfLines={onPress ? PREVIEW_LINE_COUNT : undefined}>{target.text}</AppText>
      )}
      {children}
      <TargetTags target={target} />
    </Card>
  );
}

export function TargetsSkeleton() {
  return (
    <Column>
      <Skeleton height={140} radius={radii.card} />
      <Skeleton height={140} radius={radii.card} />
      <Skeleton height={140} radius={radii.card} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
}));
