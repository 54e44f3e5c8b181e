import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { GuideArt } from '../../components/art/GuideArt';
import {
  AppText,
  Card,
  Column,
  Icon,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  SectionHeader,
  SegmentedControl,
} from '../../components/ui';

const PREPARATION_STEPS = {
  mate: ['fill', 'tilt', 'soak', 'bombilla', 'serve'],
  terere: ['pitcher', 'fill', 'bombilla', 'serve'],
  chimarrao: ['fill', 'tilt', 'soak', 'bombilla', 'serve'],
};
const PREPARATIONS = Object.keys(PREPARATION_STEPS);
const PROBLEM_TIPS = {
  bitterness: ['temperature', 'firstPours', 'additions', 'yerba'],
  clog: ['stirring', 'rinsing', 'soaking', 'cleaning'],
};
const MAX_ART_SIZE = 132;

/** `textKey` is the translation key that holds the `title` and `text`. */
function IllustratedText({ scene, preparation, overline, textKey }) {
  const { t } = useTranslation();
  const artSize = Math.min(MAX_ART_SIZE, useWindowDimensions().width / 3);
  return (
    <Row accessible gap="md">
      <GuideArt scene={scene} preparation={preparation} size={artSize} />
      <Column gap="xs" flex={1}>
        {overline && (
          <AppText variant="overline" color="primary">
            {overline}
          </AppText>
        )}
        <AppText variant="rowTitle">{t(`${textKey}.title`)}</AppText>
        <AppText color="onSurfaceVariant">{t(`${textKey}.text`)}</AppText>
      </Column>
    </Row>
  );
}

export function GuideScreen({ navigation, route }) {
  const { t } = useTranslation();
  const preparation = PREPARATIONS.find((name) => name === route.params?.preparation) ?? 'mate';

  return (
    <Screen>
      <ScreenHeader title={t('guide.title')} />
      <ScrollContent>
        <SegmentedControl
          label={t('guide.title')}
          options={PREPARATIONS.map((value) => ({
            value,
            label: t(`quiz.options.${value}.label`),
          }))}
          value={preparation}
          onChange={(value) => navigation.setParams({ preparation: value })}
        />
        <AppText color="onSurfaceVariant">{t(`guide.${preparation}.introduction`)}</AppText>
        {PREPARATION_STEPS[preparation].map((step, index) => (
          <Card key={step}>
            <IllustratedText
              scene={step}
              preparation={preparation}
              overline={t('guide.step', { number: index + 1 })}
              textKey={`guide.${preparation}.${step}`}
            />
          </Card>
        ))}
        <Notice message={t('guide.caution')} />
        <SectionHeader title={t('guide.problemsTitle')} />
        {Object.entries(PROBLEM_TIPS).map(([problem, tips]) => (
          <Card key={problem}>
            <IllustratedText scene={problem} textKey={`guide.${problem}`} />
            {tips.map((tip) => (
              <Row key={tip} align="flex-start">
                <Icon name="checkmark-circle" color="primary" />
                <AppText>{t(`guide.${problem}.${tip}`)}</AppText>
              </Row>
            ))}
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
