import { useTranslation } from 'react-i18next';

import { VISIBILITY_ICONS } from '../../lib/rondas';
import { ChoiceRow, ListGroup } from '../ui';

/**
 * @param {object} props
 * @param {import('../../api/schema').RondaSummary[]} props.rondas
 * @param {string[]} props.selectedIds
 * @param {'checkbox' | 'radio'} [props.role]
 * @param {(rondaId: string) => void} props.onPress
 */
export function RondaChoices({ rondas, selectedIds, role = 'checkbox', onPress }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {rondas.map(({ id, name, memberCount, visibility }) => (
        <ChoiceRow
          key={id}
          role={role}
          icon={VISIBILITY_ICONS[visibility]}
          title={name}
          subtitle={[
            t('rondas.memberCount', { count: memberCount }),
            t(`rondas.visibility.${visibility}.name`),
          ].join(' · ')}
          isSelected={selectedIds.includes(id)}
          onPress={() => onPress(id)}
        />
      ))}
    </ListGroup>
  );
}
