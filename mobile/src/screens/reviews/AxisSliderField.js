import Slider from '@react-native-community/slider';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Row, Tag } from '../../components/ui';
import { MAX_RATING } from '../../lib/ratings';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';

export function AxisSliderField({ control, name }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field } = useController({ control, name });
  return (
    <View>
      <Row aria-hidden justify="space-between">
        <AppText variant="rowTitle">{t(`axes.${name}.name`)}</AppText>
        <Tag label={`${field.value} / ${MAX_RATING}`} />
      </Row>
      <Slider
        accessibilityLabel={t(`axes.${name}.name`)}
        aria-valuemin={1}
        aria-valuemax={MAX_RATING}
        aria-valuenow={field.value}
        minimumValue={1}
        maximumValue={MAX_RATING}
        step={1}
        tapToSeek
        value={field.value}
        onValueChange={field.onChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Row justify="space-between" style={styles.scale}>
        {['low', 'high'].map((end) => (
          <AppText key={end} variant="caption" color="onSurfaceSubtle">
            {t(`axes.${name}.${end}`)}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the labels above and below it.
  slider: { height: MIN_TOUCH_SIZE, marginVertical: -8 },
  scale: { pointerEvents: 'none' },
});
