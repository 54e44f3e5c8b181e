import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Carousel, Chip } from '../../components/ui';
import { spacing } from '../../theme';

export function VariantChips({ variants, selectedId, onSelect }) {
  const { t } = useTranslation();
  const carouselRef = useRef(null);

  function revealSelectedChip(variantId, { x }) {
    if (variantId === selectedId)
      carouselRef.current.scrollTo({ x: Math.max(0, x - 2 * spacing.xxl), animated: false });
  }

  return (
    <Carousel ref={carouselRef} role="radiogroup" aria-label={t('brands.variants')}>
      {variants.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
          onLayout={(event) => revealSelectedChip(id, event.nativeEvent.layout)}
        />
      ))}
    </Carousel>
  );
}
