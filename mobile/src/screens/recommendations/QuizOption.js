import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QuizArt } from '../../components/art/QuizArt';
import { AppText, Card, Column, Icon } from '../../components/ui';

export function QuizOption({ option, onPress }) {
  const { t } = useTranslation();
  const label = t(`quiz.options.${option}.label`);
  const hint = t(`quiz.options.${option}.hint`);
  return (
    <Card aria-label={label} accessibilityHint={hint} onPress={onPress} style={styles.card}>
      <QuizArt option={option} size={88} />
      <Column gap="xs" flex={1}>
        <AppText variant="heading">{label}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {hint}
        </AppText>
      </Column>
      <Icon name="chevron-forward" size={18} color="onSurfaceSubtle" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
});
