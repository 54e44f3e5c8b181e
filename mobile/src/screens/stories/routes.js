import { StoryComposerScreen } from './StoryComposerScreen';
import { StoryViewerScreen } from './StoryViewerScreen';
import { StoryViewsScreen } from './StoryViewsScreen';

export const storyRoutes = [
  { name: 'StoryComposer', component: StoryComposerScreen, isForm: true },
  // isForm also disables the back swipe, which would conflict with swiping between authors.
  { name: 'StoryViewer', component: StoryViewerScreen, path: 'stories/:storyId', isForm: true },
  { name: 'StoryViews', component: StoryViewsScreen },
];
