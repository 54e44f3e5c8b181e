import { getFullName } from '../../lib/catalog';
import { capitalizeText } from '../../lib/text';

/** "smooth and mild". The server sends at most two traits. */
export function describeTraits(t, traits) {
  const [first, last] = traits.map((trait) => t(`flavorTraits.${trait}`));
  return last ? t('common.conjunction', { first, last }) : (first ?? t('flavorTraits.balanced'));
}

/** @param {import('../../api/schema').TasteMatch} match */
export function describeMatch(t, { verdict, traits, referenceVariant }) {
  const values = {
    name: getFullName(referenceVariant),
    traits: capitalizeText(describeTraits(t, traits)),
  };
  return verdict === 'recommended' && traits.length > 0
    ? t('recommendations.sharedTraits', values)
    : t(`recommendations.verdicts.${verdict}`, values);
}
