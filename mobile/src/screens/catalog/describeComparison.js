import { getFullName } from '../../lib/catalog';
import { findLeadingAxes } from '../../lib/ratings';

function describeLead(t, variant, otherVariant) {
  const phrases = findLeadingAxes(variant.axes, otherVariant.axes).map(({ name, isLarge }) =>
    t(`axes.${name}.${isLarge ? 'muchMore' : 'more'}`),
  );
  if (phrases.length === 0) return null;
  const last = phrases.pop();
  const name =
    variant.brand.id === otherVariant.brand.id ? getFullName(variant) : variant.brand.name;
  const qualities =
    phrases.length > 0 ? t('common.conjunction', { first: phrases.join(', '), last }) : last;
  return t('compare.sentence', { name, qualities });
}

/** Names the axes on which two variants, both with enough ratings, differ. */
export function describeComparison(t, first, second) {
  const sentences = [describeLead(t, first, second), describeLead(t, second, first)].filter(
    Boolean,
  );
  return sentences.length > 0 ? sentences.join(' ') : t('compare.similar');
}
