import { useTranslation } from 'react-i18next';

import { useLocale } from '../../i18n/LocaleProvider';
import { RATING_VALUES } from '../../lib/ratings';
import { AppText, Icon, Row } from '../ui';

function RatingImage({ rating, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('ratings.outOfFive', { rating })} {...rowProps} />
  );
}

/** One star and the number. Renders nothing for a null rating. */
export function RatingValue({ rating }) {
  const { formatRating } = useLocale();
  if (rating === null) return null;
  return (
    <RatingImage rating={rating} gap="xs">
      <Icon name="star" size={14} color="rating" />
      <AppText variant="rowTitle">{formatRating(rating)}</AppText>
    </RatingImage>
  );
}

export function RatingStars({ rating, size = 15 }) {
  const roundedRating = Math.round(rating * 2) / 2;
  return (
    <RatingImage rating={rating} gap="none">
      {RATING_VALUES.map((value) => (
        <Icon
          key={value}
          name={roundedRating === value - 0.5 ? 'star-half' : 'star'}
          size={size}
          color={roundedRating > value - 1 ? 'rating' : 'outline'}
        />
      ))}
    </RatingImage>
  );
}
