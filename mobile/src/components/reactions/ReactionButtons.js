import { useTranslation } from 'react-i18next';

import { useSetReactionMutation } from '../../api/reactions';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { useLocale } from '../../i18n/LocaleProvider';
import { applyReaction, REACTION_EMOJIS } from '../../lib/reactions';
import { useAuthGuard } from '../../navigation/AuthGuard';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../../theme';
import { AppText, Row, Touchable } from '../ui';

function ReactionButton({ kind, count, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${t(`reactions.kinds.${kind}`)}, ${formatNumber(count)}`}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <Row justify="center" style={[styles.pill, isSelected && styles.selected]}>
        <AppText>{REACTION_EMOJIS[kind]}</AppText>
        {count > 0 && (
          <AppText variant="label" color={isSelected ? 'primary' : 'onSurface'}>
            {formatNumber(count)}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}

/** @param {{post: import('../../api/posts').Post}} props */
export function ReactionButtons({ post }) {
  const requireAuth = useAuthGuard();
  const [setReaction] = useSetReactionMutation();
  const [selectedKind, setSelectedKind] = useOptimisticValue(
    `reaction/${post.id}`,
    post.viewerReaction,
    (kind) => setReaction({ postId: post.id, kind }),
  );
  const { reactionCounts } = applyReaction(post, selectedKind);

  return Object.keys(REACTION_EMOJIS).map((kind) => (
    <ReactionButton
      key={kind}
      kind={kind}
      count={reactionCounts[kind]}
      isSelected={kind === selectedKind}
      onPress={() => requireAuth(() => setSelectedKind(kind === selectedKind ? null : kind))}
    />
  ));
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: 11,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
