import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, FieldError, Icon, Row, Touchable } from '../../components/ui';
import { RATING_VALUES } from '../../lib/ratings';
import { spacing } from '../../theme';

export function OverallRatingField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'overall',
    rules: { required: t('reviews.overallRequired') },
  });
  return (
    <Column gap="none" align="center">
      <Row role="radiogroup" aria-label={t('reviews.overall')} gap="none">
        {RATING_VALUES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={t('reviews.starCount', { count: value })}
            aria-checked={value === field.value}
            onPress={() => field.onChange(value)}
            style={styles.star}
          >
            {value <= field.value ? (
              <Icon name="star" size={38} color="rating" />
            ) : (
              <Icon name="star-outline" size={38} color="onSurfaceSubtle" />
            )}
          </Touchable>
        ))}
      </Row>
      {fieldState.error ? (
        <FieldError message={fieldState.error.message} />
      ) : (
        <AppText variant="label" color="onSurfaceVariant">
          {field.value ? t(`reviews.verdicts.${field.value}`) : t('reviews.overallPrompt')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  star: { padding: spacing.xs },
});
