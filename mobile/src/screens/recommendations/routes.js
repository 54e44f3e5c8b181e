import { QuizScreen } from './QuizScreen';
import { RecommendationsScreen } from './RecommendationsScreen';

export const recommendationRoutes = [
  { name: 'Recommendations', component: RecommendationsScreen, path: 'recommendations' },
  { name: 'Quiz', component: QuizScreen, path: 'quiz' },
];
