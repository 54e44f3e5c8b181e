import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Pack } from '../../components/catalog/Pack';
import { VariantPickerSheet } from '../../components/catalog/VariantPickerSheet';
import {
  AppText,
  Card,
  Carousel,
  Column,
  FieldError,
  ListGroup,
  ListRow,
  SectionHeader,
  useSheet,
} from '../../components/ui';
import { getFullName } from '../../lib/catalog';
import { createThemedStyles, spacing } from '../../theme';

const MIN_CHOICE_WIDTH = 108;

function VariantChoice({ variant, width, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-label={getFullName(variant)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.choice, { width }, isSelected && styles.selected]}
    >
      <Column align="center">
        <Pack variant={variant} height={76} />
      </Column>
      <AppText variant="label" align="center">
        {variant.brand.name}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {variant.name}
      </AppText>
    </Card>
  );
}

export function VariantField({ control, recentVariants }) {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const carouselRef = useRef(null);
  const choiceWidth = MIN_CHOICE_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const { field, fieldState } = useController({
    control,
    name: 'variant',
    rules: { required: t('checkins.variantRequired') },
  });
  const selectedId = field.value?.id;
  const isNewVariant = selectedId && !recentVariants.some(({ id }) => id === selectedId);
  const variants = isNewVariant ? [field.value, ...recentVariants] : recentVariants;

  function selectSearchResult(variant) {
    field.onChange(variant);
    const index = Math.max(
      0,
      recentVariants.findIndex(({ id }) => id === variant.id),
    );
    carouselRef.current?.scrollTo({ x: index * (choiceWidth + spacing.sm), animated: false });
  }

  const openPicker = () => openSheet(<VariantPickerSheet onSelect={selectSearchResult} />);

  return (
    <Column gap="sm">
      <SectionHeader
        title={t('checkins.variantQuestion')}
        action={{ label: t('common.search'), onPress: openPicker }}
      />
      {variants.length === 0 ? (
        <ListGroup>
          <ListRow
            hasChevron
            icon="leaf-outline"
            title={t('brands.pickerTitle')}
            subtitle={t('brands.search')}
            onPress={openPicker}
          />
        </ListGroup>
      ) : (
        <Carousel ref={carouselRef} role="radiogroup" aria-label={t('checkins.variantQuestion')}>
          {variants.map((variant) => (
            <VariantChoice
              key={variant.id}
              variant={variant}
              width={choiceWidth}
              isSelected={variant.id === selectedId}
              onPress={() => field.onChange(variant)}
            />
          ))}
        </Carousel>
      )}
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  choice: { gap: 0, padding: spacing.sm, borderWidth: 2 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
