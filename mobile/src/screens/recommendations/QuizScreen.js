import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { QuizOption } from './QuizOption';
import { QuizResults } from './QuizResults';
import {
  AppText,
  Column,
  ProgressBar,
  Screen,
  ScreenHeader,
  ScrollContent,
  TextButton,
} from '../../components/ui';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { preferencesChanged } from '../../state/preferencesSlice';

const QUESTIONS = [
  { name: 'preparation', options: ['mate', 'terere', 'chimarrao'] },
  { name: 'strength', options: ['mild', 'medium', 'strong'] },
  { name: 'flavoring', options: ['plain', 'flavored'] },
];

/** Saves a complete set of answers, because opening the map from the results closes the quiz. */
function useQuizAnswers() {
  const dispatch = useDispatch();
  const savedAnswers = useSelector((state) => state.preferences.quizAnswers);
  const [answers, setAnswers] = useState(savedAnswers ?? {});

  function setAnswer(name, option) {
    const quizAnswers = { ...answers, [name]: option };
    setAnswers(quizAnswers);
    const isComplete = QUESTIONS.every((question) => quizAnswers[question.name]);
    if (isComplete) dispatch(preferencesChanged({ quizAnswers }));
  }

  return [answers, setAnswer];
}

export function QuizScreen() {
  const { t } = useTranslation();
  const [answers, setAnswer] = useQuizAnswers();
  const clearAnswer = (name) => setAnswer(name, null);
  const questionIndex = QUESTIONS.findIndex(({ name }) => !answers[name]);
  const question = QUESTIONS[questionIndex];
  const showPreviousQuestion = () => clearAnswer(QUESTIONS[questionIndex - 1].name);
  const isFocused = useIsFocused();
  useAndroidBackButton(isFocused && questionIndex > 0 ? showPreviousQuestion : null);

  return (
    <Screen>
      <ScreenHeader hasCloseButton title={t('quiz.title')} />
      <ScrollContent key={questionIndex}>
        {question ? (
          <>
            <ProgressBar fraction={(questionIndex + 1) / QUESTIONS.length} />
            <Column gap="xs">
              <AppText variant="overline" color="onSurfaceVariant">
                {t('quiz.progress', { number: questionIndex + 1, total: QUESTIONS.length })}
              </AppText>
              <AppText role="heading" variant="title">
                {t(`quiz.questions.${question.name}`)}
              </AppText>
            </Column>
            {question.options.map((option) => (
              <QuizOption
                key={option}
                option={option}
                onPress={() => setAnswer(question.name, option)}
              />
            ))}
            {questionIndex > 0 && (
              <TextButton label={t('quiz.previous')} onPress={showPreviousQuestion} />
            )}
          </>
        ) : (
          <QuizResults answers={answers} onClearAnswer={clearAnswer} />
        )}
      </ScrollContent>
    </Screen>
  );
}
