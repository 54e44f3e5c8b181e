import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, Column, SectionHeader, SegmentedControl } from '../../components/ui';

const AUDIENCES = ['followers', 'private'];

export function AudienceField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'audience' });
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
    </Column>
  );
}
