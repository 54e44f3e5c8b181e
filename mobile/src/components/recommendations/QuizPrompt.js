import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { artColors, radii, spacing } from '../../theme';
import { GourdLogo } from '../art/Gourd';
import { AppText, Button, Column, Row } from '../ui';

/** Leads to the quiz and the preparation guide. */
export function QuizPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column style={styles.card}>
      <Row gap="md">
        <Column gap="xs" flex={1}>
          <AppText role="heading" variant="heading" style={styles.text}>
            {t('quiz.promptTitle')}
          </AppText>
          <AppText variant="caption" style={styles.text}>
            {t('quiz.promptMessage')}
          </AppText>
        </Column>
        <GourdLogo height={80} />
      </Row>
      <Row wrap>
        <Button
          isCompact
          variant="inverse"
          label={t('quiz.start')}
          onPress={() => navigation.navigate('Quiz')}
          style={styles.button}
        />
        <Button
          isCompact
          variant="inverseOutline"
          label={t('guide.title')}
          onPress={() => navigation.navigate('Guide')}
          style={styles.button}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: artColors.forest },
  text: { color: artColors.paper },
  button: { flexGrow: 1 },
});
