import { useTranslation } from 'react-i18next';

import { AxisSliderField } from './AxisSliderField';
import { OverallRatingField } from './OverallRatingField';
import inputLimits from '../../api/inputLimits.json';
import { buildRemoteAttachment } from '../../api/media';
import { useSaveReviewMutation } from '../../api/reviews';
import { VariantBanner } from '../../components/catalog/VariantBanner';
import { PhotoButton } from '../../components/media/PhotoButton';
import { PhotoPreview } from '../../components/media/PhotoPreview';
import { Card, FormScreen, FormTextField, useToast } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { useMediaUpload } from '../../hooks/useMediaUpload';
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

/** @param {{variant: import('../../api/schema').VariantSummary, review: import('../../api/schema').ReviewResponse | null}} props */
export function ReviewForm({ variant, review }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [saveReview] = useSaveReviewMutation();
  const upload = useMediaUpload();
  const form = useApiForm({
    defaultValues: getFormValues(review ?? NEW_REVIEW),
    draftKey: `review:${variant.id}`,
    inlineErrorFields: ['text'],
    onSubmit: async ({ photo, ...values }) => {
      const mediaId = await upload.uploadFile(photo);
      await saveReview({ ...values, mediaId, variantId: variant.id }).unwrap();
      showToast(t('reviews.saved'));
    },
  });

  return (
    <FormScreen
      title={review ? t('reviews.edit') : t('reviews.write')}
      form={form}
      submitLabel={review ? t('common.saveChanges') : t('reviews.post')}
    >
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
