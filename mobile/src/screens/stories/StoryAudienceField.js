import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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

function RondaSelector({ selectedId, onChange }) {
  const { t } = useTranslation();
  const rondasQuery = useListJoinedRondasQuery();
  if (rondasQuery.currentData?.length === 0) {
    return <Notice icon="people-outline" message={t('audiences.rondas.noneJoined')} />;
  }
  return (
    <QueryView isCompact query={rondasQuery} skeleton={<RowsSkeleton rowCount={2} />}>
      {(rondas) => (
        <RondaChoices role="radio" rondas={rondas} selectedIds={[selectedId]} onPress={onChange} />
      )}
    </QueryView>
  );
}

/** `isLocked` prevents a change during the upload, which the posted story would not have. */
export function StoryAudienceField({ control, isLocked }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'audience', rules: { deps: ['rondaId'] } });
  const { field: rondaField, fieldState: rondaState } = useController({
    control,
    name: 'rondaId',
    rules: {
      validate: (rondaId, { audience }) =>
        audience !== 'ronda' || rondaId !== null || t('stories.rondaRequired'),
    },
  });
  const options = ['followers', 'ronda'].map((value) => ({
    value,
    label: t(`audiences.${value}.name`),
  }));

  return (
    <Column gap="sm" aria-hidden={isLocked} style={isLocked && styles.locked}>
      <SectionHeader title={t('checkins.shareWith')} />
      <SegmentedControl
        label={t('checkins.shareWith')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {t('stories.audienceHint', { audience: t(`audiences.${field.value}.description`) })}
      </AppText>
      <FieldError message={rondaState.error?.message} />
      {field.value === 'ronda' && (
        <RondaSelector selectedId={rondaField.value} onChange={rondaField.onChange} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
});
