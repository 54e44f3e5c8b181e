import { ActionLogScreen } from './ActionLogScreen';
import { MergeCandidatesScreen } from './MergeCandidatesScreen';
import { MergePreviewScreen } from './MergePreviewScreen';
import { ModerationScreen } from './ModerationScreen';
import { QueueScreen } from './QueueScreen';
import { TargetScreen } from './TargetScreen';

export const moderationRoutes = [
  { name: 'Moderation', component: ModerationScreen, path: 'moderation' },
  { name: 'ModerationQueue', component: QueueScreen },
  { name: 'ModerationTarget', component: TargetScreen },
  { name: 'MergeCandidates', component: MergeCandidatesScreen },
  { name: 'MergePreview', component: MergePreviewScreen },
  { name: 'ActionLog', component: ActionLogScreen },
];
