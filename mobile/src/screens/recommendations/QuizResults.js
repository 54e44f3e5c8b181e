import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SuggestionCard } from './SuggestionCard';
import { useListQuizSuggestionsQuery } from '../../api/recommendations';
import {
  AppText,
  Button,
  Carousel,
  Chip,
  EmptyState,
  Notice,
  QueryView,
  RowsSkeleton,
} from '../../components/ui';

/** @param {{suggestions: import('../../api/schema').QuizSuggestion[], isFlavoredExpected: boolean}} props */
function SuggestionList({ suggestions, isFlavoredExpected }) {
  const { t } = useTranslation();
  if (suggestions.length === 0) {
    return (
      <EmptyState
        artwork="sprigs"
        title={t('brands.noMatchTitle')}
        message={t('quiz.noSuggestions')}
      />
    );
  }
  return (
    <>
      {suggestions.some(({ traits }) => traits === null) && (
        <Notice tone="warning" message={t('quiz.tooFewRatings')} />
      )}
      {isFlavoredExpected && suggestions.some(({ style }) => style !== 'flavored') && (
        <Notice message={t('quiz.tooFewFlavored')} />
      )}
      {suggestions.map((suggestion) => (
        <SuggestionCard key={suggestion.id} suggestion={suggestion} />
      ))}
    </>
  );
}

export function QuizResults({ answers, onClearAnswer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const suggestionsQuery = useListQuizSuggestionsQuery(answers);
  return (
    <>
      <AppText role="heading" variant="title">
        {t('quiz.resultsTitle')}
      </AppText>
      <Carousel>
        {Object.entries(answers).map(([name, option]) => (
          <Chip
            key={name}
            role="button"
            label={t(`quiz.options.${option}.label`)}
            accessibilityHint={t('quiz.changeAnswer')}
            trailingIcon="chevron-down"
            onPress={() => onClearAnswer(name)}
          />
        ))}
      </Carousel>
      <QueryView query={suggestionsQuery} skeleton={<RowsSkeleton rowCount={3} />}>
        {(suggestions) => (
          <SuggestionList
            suggestions={suggestions}
            isFlavoredExpected={answers.flavoring === 'flavored'}
          />
        )}
      </QueryView>
      <Button
        variant="tonal"
        icon="book-outline"
        label={t('guide.title')}
        onPress={() => navigation.navigate('Guide', { preparation: answers.preparation })}
      />
    </>
  );
}
