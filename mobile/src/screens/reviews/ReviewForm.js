import { useTranslation } from 'react-i18next';

import { AxisSliderField } from './AxisSliderField';
import { OverallRatingField } from './OverallRatingField';
import inputLimits from '../../api/inputLimits.json';
import { buildRemoteAttachment } from '../../api/media';
import { VariantBanner } from '../../components/catalog/VariantBanner';
import { PhotoButton } from '../../components/media/PhotoButton';
import { PhotoPreview } from '../../components/media/PhotoPreview';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { Card, FormScreen, FormTextField, Notice } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { usePostSubmission } from '../../hooks/usePostSubmission';
import { useLocale } from '../../i18n/LocaleProvider';
import { getReviewFingerprint, getReviewKey } from '../../lib/queuedPosts';
import { AXIS_NAMES } from '../../lib/ratings';

const NEW_REVIEW = {
  overall: null,
  smoothness: 3,
  bitterness: 3,
  intensity: 3,
  value: 3,
  text: '',
};

function getFormValues({
  overall,
  smoothness,
  bitterness,
  intensity,
  value,
  text,
  mediaId,
  photoUrl,
}) {
  const photo = buildRemoteAttachment(mediaId, photoUrl);
  return { overall, smoothness, bitterness, intensity, value, text, photo };
}

/**
 * @param {object} props
 * @param {import('../../api/schema').VariantSummary} props.variant
 * @param {import('../../api/schema').ReviewResponse | null} [props.review]
 * @param {boolean} [props.mayBeStale] The server may hold a newer review than `review`.
 * @param {import('../../state/offlineQueue/queueSlice').QueuedPost} [props.queuedPost] Replaces `review`.
 */
export function ReviewForm({ variant, review, mayBeStale = false, queuedPost }) {
  const { t } = useTranslation();
  const { formatError } = useLocale();
  const key = getReviewKey(variant.id);
  const { submitPost, upload } = usePostSubmission(key);
  const isEdit = Boolean(queuedPost ?? review);

  function postReview(values) {
    const { photo, ...fields } = values;
    const request = { ...fields, variantId: variant.id };
    const knownFingerprints = [
      ...(queuedPost?.knownFingerprints ?? []),
      ...[review, values].filter(Boolean).map(getReviewFingerprint),
    ];
    return submitPost(
      { key, type: 'review', request, variant, photo, knownFingerprints },
      // The queue checks for a conflicting review before it sends.
      { successMessage: t('reviews.saved'), requiresQueue: mayBeStale },
    );
  }

  const form = useApiForm({
    defaultValues: queuedPost
      ? { ...getFormValues(queuedPost.request), photo: queuedPost.photo }
      : getFormValues(review ?? NEW_REVIEW),
    draftKey: key,
    inlineErrorFields: ['text'],
    onSubmit: postReview,
  });

  return (
    <FormScreen
      title={isEdit ? t('reviews.edit') : t('reviews.write')}
      form={form}
      submitLabel={isEdit ? t('common.saveChanges') : t('reviews.post')}
    >
      {queuedPost?.refusal && <Notice tone="warning" message={formatError(queuedPost.refusal)} />}
      {mayBeStale ? (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('offline.staleReview')} />
      ) : (
        <OfflineBanner message={t('offline.formBanner')} />
      )}
      <VariantBanner variant={variant} />
      <OverallRatingField control={form.control} />
      <Card>
        {AXIS_NAMES.map((name) => (
          <AxisSliderField key={name} control={form.control} name={name} />
        ))}
      </Card>
      <FormTextField
        multiline
        isLabelHidden
        control={form.control}
        name="text"
        label={t('reviews.text')}
        placeholder={t('reviews.textPlaceholder')}
        limits={inputLimits.ReviewRequest.text}
        trailing={<PhotoPreview control={form.control} upload={upload} />}
        footer={<PhotoButton control={form.control} upload={upload} />}
      />
    </FormScreen>
  );
}
