import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAudienceResolver } from './useAudienceResolver';
import { useListJoinedRondasQuery } from '../../api/rondas';
import { RondaChoices } from '../../components/rondas/RondaChoices';
import {
  AppText,
  Column,
  FieldError,
  Notice,
  QueryView,
  RowsSkeleton,
  SectionHeader,
  SegmentedControl,
} from '../../components/ui';

const AUDIENCES = ['followers', 'rondas', 'private'];

function JoinedRondaChoices({ selectedIds, onChange }) {
  const { t } = useTranslation();
  const rondasQuery = useListJoinedRondasQuery();

  function toggleRonda(rondaId) {
    const otherIds = selectedIds.filter((id) => id !== rondaId);
    onChange(selectedIds.includes(rondaId) ? otherIds : [...otherIds, rondaId]);
  }

  return (
    <QueryView isCompact query={rondasQuery} skeleton={<RowsSkeleton rowCount={2} />}>
      {(rondas) =>
        rondas.length > 0 ? (
          <RondaChoices rondas={rondas} selectedIds={selectedIds} onPress={toggleRonda} />
        ) : (
          <Notice icon="people-outline" message={t('audiences.rondas.noneJoined')} />
        )
      }
    </QueryView>
  );
}

export function AudienceField({ control }) {
  const { t } = useTranslation();
  const resolveAudience = useAudienceResolver();

  function validateRondaIds(_rondaIds, values) {
    const { audience, rondaIds } = resolveAudience(values);
    return audience !== 'rondas' || rondaIds.length > 0 || t('audiences.rondas.required');
  }

  const { field } = useController({ control, name: 'audience', rules: { deps: ['rondaIds'] } });
  const { field: rondaIdsField, fieldState: rondaIdsState } = useController({
    control,
    name: 'rondaIds',
    rules: { validate: validateRondaIds },
  });

  return (
    <Column gap="sm">
      <SectionHeader title={t('checkins.shareWith')} />
      <SegmentedControl
        label={t('checkins.shareWith')}
        options={AUDIENCES.map((value) => ({ value, label: t(`audiences.${value}.name`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {t(`audiences.${field.value}.description`)}
      </AppText>
      <FieldError message={rondaIdsState.error?.message} />
      {field.value === 'rondas' && (
        <JoinedRondaChoices selectedIds={rondaIdsField.value} onChange={rondaIdsField.onChange} />
      )}
    </Column>
  );
}
