import { formatRFC3339 } from 'date-fns/formatRFC3339';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AudienceField } from './AudienceField';
import { useAudienceResolver } from './useAudienceResolver';
import { VariantField } from './VariantField';
import inputLimits from '../../api/inputLimits.json';
import { PhotoButton } from '../../components/media/PhotoButton';
import { PhotoPreview } from '../../components/media/PhotoPreview';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { StoreChip } from '../../components/stores/StoreChip';
import { FormScreen, FormTextField, Notice } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { usePostSubmission } from '../../hooks/usePostSubmission';
import { useLocale } from '../../i18n/LocaleProvider';
import { checkinDefaultsChanged } from '../../state/draftsSlice';

function getQueuedValues({ variant, photo, store, request: { note, audience, rondaIds } }) {
  return { variant, photo, store, note, audience, rondaIds };
}

/** An edited check-in keeps its `id` and `consumedAt`, unless the server refused that value. */
function getRetainedFields({ request, refusal }) {
  return {
    ...(refusal?.code !== 'checkin_id_taken' && { id: request.id }),
    ...(refusal?.code !== 'checkin_too_old' && { consumedAt: request.consumedAt }),
  };
}

function RefusalNotice({ refusal }) {
  const { t } = useTranslation();
  const { formatError } = useLocale();
  const isTooOld = refusal.code === 'checkin_too_old';
  return <Notice tone="warning" message={isTooOld ? t('offline.redated') : formatError(refusal)} />;
}

export function CheckinForm({ initialVariant, initialRondaId, recentVariants, queuedPost }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const checkinDefaults = useSelector((state) => state.drafts.checkinDefaults);
  // One ID for every attempt, so that a retry after a lost response posts nothing twice.
  const [checkinId] = useState(randomUUID);
  const draftKey = queuedPost?.key ?? 'checkin';
  const { submitPost, upload } = usePostSubmission(draftKey);
  const resolveAudience = useAudienceResolver();
  const requestedValues = {
    ...(initialVariant && { variant: initialVariant }),
    ...(initialRondaId && { audience: 'rondas', rondaIds: [initialRondaId] }),
  };

  async function postCheckin({ variant, note, photo, store, ...values }) {
    const { audience, rondaIds } = resolveAudience(values);
    const request = {
      id: checkinId,
      consumedAt: formatRFC3339(new Date(), { fractionDigits: 3 }),
      ...(queuedPost && getRetainedFields(queuedPost)),
      variantId: variant.id,
      note,
      storeId: store?.id,
      audience,
      rondaIds,
    };
    const key = queuedPost?.key ?? `checkin:${checkinId}`;
    await submitPost(
      { key, type: 'checkin', request, variant, store, photo },
      { successMessage: t('checkins.saved') },
    );
    dispatch(checkinDefaultsChanged({ audience, rondaIds }));
  }

  const form = useApiForm({
    defaultValues: queuedPost
      ? getQueuedValues(queuedPost)
      : {
          variant: null,
          note: '',
          photo: null,
          store: null,
          ...checkinDefaults,
          ...requestedValues,
        },
    draftKey,
    draftOverrides: requestedValues,
    inlineErrorFields: ['note'],
    onSubmit: postCheckin,
  });

  // The last check-in's variant is the default. It can arrive after the form has opened.
  const { getValues, resetField } = form;
  const lastVariant = recentVariants[0];
  useEffect(() => {
    if (lastVariant && !getValues('variant')) resetField('variant', { defaultValue: lastVariant });
  }, [getValues, lastVariant, resetField]);

  return (
    <FormScreen title={t('checkins.checkIn')} form={form} submitLabel={t('checkins.checkIn')}>
      {queuedPost?.refusal && <RefusalNotice refusal={queuedPost.refusal} />}
      <OfflineBanner message={t('offline.formBanner')} />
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
