import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import inputLimits from '../../api/inputLimits.json';
import { useCreateReportMutation } from '../../api/reports';
import {
  ChoiceRow,
  Column,
  FieldError,
  FormScreen,
  FormTextField,
  ListGroup,
  SectionHeader,
  useToast,
} from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';

const COMMON_REASONS = ['spam', 'offensive', 'other'];
const LISTING_REASONS = ['incorrect', 'duplicate', ...COMMON_REASONS];
const REASONS_BY_TARGET_TYPE = { store: ['closed', ...LISTING_REASONS], brand: LISTING_REASONS };

function ReasonField({ control, targetType }) {
  const { t } = useTranslation();
  const reasons = REASONS_BY_TARGET_TYPE[targetType] ?? COMMON_REASONS;
  const { field, fieldState } = useController({
    control,
    name: 'reason',
    rules: { required: t('reports.reasonRequired') },
  });
  return (
    <Column role="radiogroup" aria-label={t('reports.question')} gap="sm">
      <FieldError message={fieldState.error?.message} />
      <ListGroup>
        {reasons.map((reason) => (
          <ChoiceRow
            key={reason}
            role="radio"
            title={t(`reports.reasons.${reason}`, { context: targetType })}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </ListGroup>
    </Column>
  );
}

export function ReportScreen({ route }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [createReport] = useCreateReportMutation();
  const { targetType, targetId } = route.params;

  const form = useApiForm({
    defaultValues: { reason: null, details: '' },
    draftKey: `report:${targetId}`,
    inlineErrorFields: ['details'],
    async onSubmit(values) {
      await createReport({ targetType, targetId, ...values }).unwrap();
      showToast(t('reports.sent'));
    },
  });

  return (
    <FormScreen title={t('reports.title')} form={form} submitLabel={t('reports.send')}>
      <SectionHeader title={t('reports.question')} />
      <ReasonField control={form.control} targetType={targetType} />
      <FormTextField
        multiline
        control={form.control}
        name="details"
        label={t('reports.details')}
        hint={t('reports.privacy')}
        limits={inputLimits.ReportRequest.details}
      />
    </FormScreen>
  );
}
