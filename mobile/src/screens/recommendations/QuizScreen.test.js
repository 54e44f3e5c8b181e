import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { QuizScreen } from './QuizScreen';
import { buildBrandVariant } from '../../../test/discoveryFactories';
import { getRequests, mockList } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/render';
import { buildStore, mockStoreSearch } from '../../../test/storeFactories';
import { preferencesChanged } from '../../state/preferencesSlice';

async function completeQuiz({
  traits = ['smooth', 'mild'],
  answers = ['Mate', 'Gentle', 'Plain'],
} = {}) {
  mockList('/quiz/suggestions', [buildBrandVariant('Playadito', { traits })]);
  mockStoreSearch([buildStore()]);
  const result = await renderScreen(QuizScreen, { user: null });
  for (const answer of answers) await pressButton(answer);
  await screen.findByText('Casa Verde');
  return result;
}

it('shows a guest a suggestion with its reason and a store', async () => {
  await completeQuiz();

  expect(screen.getByText('Drinkers rate it smooth and mild.')).toBeOnTheScreen();
  expect(screen.queryByText(/too few ratings/)).not.toBeOnTheScreen();
});

it('says when it used style and country', async () => {
  await completeQuiz({ traits: null });

  expect(screen.getByText(/we went by its style and country/)).toBeOnTheScreen();
  expect(screen.getByText(/^Argentina's coarser cut .* classic style\.$/)).toBeOnTheScreen();
});

it('says when a suggestion is plain although the answer was flavored', async () => {
  await completeQuiz({ answers: ['Chimarrão', 'Gentle', 'Flavored'] });

  expect(screen.getByText(/plain ones are included/)).toBeOnTheScreen();
});

it('changes one answer and keeps the others', async () => {
  await completeQuiz();

  await pressButton('Gentle');
  await pressButton('Bold');

  expect(getRequests('get', '/quiz/suggestions').at(-1).params).toEqual({
    preparation: 'mate',
    strength: 'strong',
    flavoring: 'plain',
  });
});

it('reopens on the results of the last answers', async () => {
  const { store } = await completeQuiz();
  screen.unmount();

  await renderScreen(QuizScreen, {
    user: null,
    actions: [preferencesChanged(store.getState().preferences)],
  });

  expect(await screen.findByText('Casa Verde')).toBeOnTheScreen();
});

it('returns to the previous question', async () => {
  await renderScreen(QuizScreen);
  await pressButton('Mate');

  await pressButton('Previous question');

  expect(screen.getByText('Question 1 of 3')).toBeOnTheScreen();
});

it('opens the guide for the chosen preparation', async () => {
  const { onNavigate } = await completeQuiz({ answers: ['Tereré', 'Bold', 'Plain'] });

  await pressButton('How to prepare it');

  expect(onNavigate).toHaveBeenCalledWith('Guide', { preparation: 'terere' });
});

if (Platform.OS === 'android') {
  it('returns to the previous question with the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderScreen(QuizScreen, { user: null });
    await pressButton('Mate');

    const [, onBackPress] = addListener.mock.lastCall;
    act(() => onBackPress());

    expect(screen.getByRole('button', { name: 'Mate' })).toBeOnTheScreen();
  });
}
