import { useTranslation } from 'react-i18next';

import { Carousel, Chip } from '../../components/ui';
import { RONDA_TOPICS } from '../../lib/rondas';

/** A null `value` selects every topic. */
export function TopicFilter({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Carousel role="radiogroup" aria-label={t('rondas.topic')}>
      {[null, ...RONDA_TOPICS].map((topic) => (
        <Chip
          key={topic ?? 'all'}
          label={topic ? t(`rondas.topics.${topic}`) : t('common.all')}
          isSelected={topic === value}
          onPress={() => onChange(topic)}
        />
      ))}
    </Carousel>
  );
}
