import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RondaFields } from './RondaFields';
import { useRedirectToRonda } from './useRedirectToRonda';
import { useCreateRondaMutation } from '../../api/rondas';
import { FormScreen } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';

export function CreateRondaScreen() {
  const { t } = useTranslation();
  const [createRonda, { data: createdRonda }] = useCreateRondaMutation();
  const [idempotencyKey] = useState(randomUUID);
  const form = useApiForm({
    defaultValues: {
      name: '',
      description: '',
      topic: 'friends',
      visibility: 'invite',
      idempotencyKey,
    },
    draftKey: 'ronda',
    inlineErrorFields: ['name', 'description'],
    onSubmit: (values) => createRonda(values).unwrap(),
  });
  // Leaving before `isSaved` would ask whether to discard the input.
  useRedirectToRonda(form.isSaved ? createdRonda?.id : undefined);

  return (
    <FormScreen
      title={t('rondas.form.createTitle')}
      form={form}
      submitLabel={t('rondas.createRonda')}
      closesOnSave={false}
    >
      <RondaFields form={form} />
    </FormScreen>
  );
}
