import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import inputLimits from '../../../api/inputLimits.json';
import { AppText, Chip, Column, FormTextField, Row } from '../../../components/ui';
import { VARIANT_STYLES } from '../../../lib/catalogEntries';

/** `children` follow the name. */
export function VariantFields({ control, children }) {
  const { t } = useTranslation();
  const { field: styleField } = useController({ control, name: 'style' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('catalogForm.variant')}
        hint={t('catalogForm.variantHint')}
        limits={inputLimits.VariantRequest.name}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {children}
      <Column gap="xs">
        <AppText aria-hidden variant="label" color="onSurfaceVariant">
          {t('catalogForm.style')}
        </AppText>
        <Row wrap gap="xs" role="radiogroup" aria-label={t('catalogForm.style')}>
          {VARIANT_STYLES.map((style) => (
            <Chip
              key={style}
              label={t(`variantStyles.${style}`)}
              isSelected={style === styleField.value}
              onPress={() => styleField.onChange(style)}
            />
          ))}
        </Row>
      </Column>
    </>
  );
}
