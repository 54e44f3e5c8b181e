import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import inputLimits from '../../api/inputLimits.json';
import {
  Chip,
  ChoiceRow,
  Column,
  FormTextField,
  ListGroup,
  Row,
  SectionHeader,
} from '../../components/ui';
import { RONDA_TOPICS, VISIBILITY_ICONS } from '../../lib/rondas';
import { spacing } from '../../theme';

function TopicField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'topic' });
  return (
    <Column gap="xs">
      <SectionHeader title={t('rondas.topic')} />
      <Row wrap gap="none" role="radiogroup" aria-label={t('rondas.topic')} style={styles.chips}>
        {RONDA_TOPICS.map((topic) => (
          <Chip
            key={topic}
            label={t(`rondas.topics.${topic}`)}
            isSelected={topic === field.value}
            onPress={() => field.onChange(topic)}
          />
        ))}
      </Row>
    </Column>
  );
}

function VisibilityField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'visibility' });
  return (
    <Column gap="sm">
      <SectionHeader title={t('rondas.form.visibility')} />
      <View role="radiogroup" aria-label={t('rondas.form.visibility')}>
        <ListGroup>
          {Object.entries(VISIBILITY_ICONS).map(([visibility, icon]) => (
            <ChoiceRow
              key={visibility}
              role="radio"
              icon={icon}
              title={t(`rondas.visibility.${visibility}.name`)}
              subtitle={t(`rondas.visibility.${visibility}.description`)}
              isSelected={visibility === field.value}
              onPress={() => field.onChange(visibility)}
            />
          ))}
        </ListGroup>
      </View>
    </Column>
  );
}

/** @param {{form: ReturnType<import('../../hooks/useApiForm').useApiForm>}} props */
export function RondaFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('rondas.form.name')}
        placeholder={t('rondas.form.namePlaceholder')}
        limits={inputLimits.RondaRequest.name}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        multiline
        control={form.control}
        name="description"
        label={t('rondas.form.description')}
        placeholder={t('rondas.form.descriptionPlaceholder')}
        limits={inputLimits.RondaRequest.description}
      />
      <TopicField control={form.control} />
      <VisibilityField control={form.control} />
    </>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target already spaces the rows.
  chips: { columnGap: spacing.sm },
});
