import { formatRFC3339 } from 'date-fns/formatRFC3339';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AudienceField } from './AudienceField';
import { useAudienceResolver } from './useAudienceResolver';
import { VariantField } from './VariantField';
import { useCreateCheckinMutation } from '../../api/checkins';
import inputLimits from '../../api/inputLimits.json';
import { PhotoButton } from '../../components/media/PhotoButton';
import { PhotoPreview } from '../../components/media/PhotoPreview';
import { StoreChip } from '../../components/stores/StoreChip';
import { FormScreen, FormTextField, useToast } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { useMediaUpload } from '../../hooks/useMediaUpload';
import { checkinDefaultsChanged } from '../../state/draftsSlice';

export function CheckinForm({ initialVariant, initialRondaId, recentVariants }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const checkinDefaults = useSelector((state) => state.drafts.checkinDefaults);
  // One ID for every attempt, so that a retry after a lost response posts nothing twice.
  const [checkinId] = useState(randomUUID);
  const [createCheckin] = useCreateCheckinMutation();
  const upload = useMediaUpload();
  const resolveAudience = useAudienceResolver();
  const initialAudience = initialRondaId
    ? { audience: 'rondas', rondaIds: [initialRondaId] }
    : checkinDefaults;

  async function postCheckin({ variant, note, photo, store, ...values }) {
    const { audience, rondaIds } = resolveAudience(values);
    const consumedAt = formatRFC3339(new Date(), { fractionDigits: 3 });
    await createCheckin({
      id: checkinId,
      variantId: variant.id,
      consumedAt,
      note,
      storeId: store?.id,
      mediaId: await upload.uploadFile(photo),
      audience,
      rondaIds,
    }).unwrap();
    dispatch(checkinDefaultsChanged({ audience, rondaIds }));
    showToast(t('checkins.saved'));
  }

  const form = useApiForm({
    defaultValues: {
      variant: initialVariant,
      note: '',
      photo: null,
      store: null,
      ...initialAudience,
    },
    draftKey: 'checkin',
    inlineErrorFields: ['note'],
    onSubmit: postCheckin,
  });

  return (
    <FormScreen title={t('checkins.checkIn')} form={form} submitLabel={t('checkins.checkIn')}>
      <VariantField control={form.control} recentVariants={recentVariants} />
      <FormTextField
        multiline
        isLabelHidden
        control={form.control}
        name="note"
        label={t('checkins.note')}
        placeholder={t('checkins.notePlaceholder')}
        limits={inputLimits.CheckinRequest.note}
        trailing={<PhotoPreview control={form.control} upload={upload} />}
        footer={
          <>
            <PhotoButton control={form.control} upload={upload} />
            <StoreChip control={form.control} />
          </>
        }
      />
      <AudienceField control={form.control} />
    </FormScreen>
  );
}
