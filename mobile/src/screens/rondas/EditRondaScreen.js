import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RondaFields } from './RondaFields';
import { useGetRondaQuery, useUpdateRondaMutation } from '../../api/rondas';
import { FormLoader, FormScreen, Notice, useToast } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';

function EditRondaForm({ ronda: { id, name, description, topic, visibility } }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [updateRonda] = useUpdateRondaMutation();
  const form = useApiForm({
    defaultValues: { name, description, topic, visibility },
    draftKey: `ronda:${id}`,
    inlineErrorFields: ['name', 'description'],
    onSubmit: async (values) => {
      await updateRonda({ rondaId: id, ...values }).unwrap();
      showToast(t('rondas.form.saved'));
    },
  });
  const selectedVisibility = useWatch({ control: form.control, name: 'visibility' });
  const becomesPublic = visibility === 'invite' && selectedVisibility === 'public';

  return (
    <FormScreen
      title={t('rondas.form.editTitle')}
      form={form}
      submitLabel={t('common.saveChanges')}
      footer={becomesPublic && <Notice tone="warning" message={t('rondas.form.historyNotice')} />}
    >
      <RondaFields form={form} />
    </FormScreen>
  );
}

export function EditRondaScreen({ route }) {
  const { t } = useTranslation();
  const rondaQuery = useGetRondaQuery(route.params.rondaId);
  return (
    <FormLoader title={t('rondas.form.editTitle')} query={rondaQuery}>
      {(ronda) => <EditRondaForm ronda={ronda} />}
    </FormLoader>
  );
}
