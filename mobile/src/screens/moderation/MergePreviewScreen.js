import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RequireModerator } from './RequireModerator';
import { TargetCard, TargetsSkeleton } from './TargetCard';
import { useMergeListingsMutation, usePreviewMergeQuery } from '../../api/moderation';
import {
  AppText,
  Button,
  Notice,
  QueryView,
  Row,
  ScreenFooter,
  ScrollContent,
  SectionHeader,
  Tag,
  useActionSheet,
  useToast,
} from '../../components/ui';

// This screen and the list of candidates.
const MERGE_SCREEN_COUNT = 2;

/** @param {{preview: import('../../api/schema').MergePreview}} props */
function MergeEffects({
  preview: { referenceCounts, combinedVariantCount, supersededReviewCount },
}) {
  const { t } = useTranslation();
  const movedEntries = Object.entries(referenceCounts).filter(([, count]) => count > 0);
  return (
    <>
      <SectionHeader title={t('merges.effects')} />
      <Row wrap>
        {movedEntries.map(([kind, count]) => (
          <Tag key={kind} label={t(`merges.references.${kind}`, { count })} />
        ))}
        {movedEntries.length === 0 && (
          <AppText color="onSurfaceVariant">{t('merges.noReferences')}</AppText>
        )}
      </Row>
      {combinedVariantCount > 0 && (
        <Notice message={t('merges.combinedVariants', { count: combinedVariantCount })} />
      )}
      {supersededReviewCount > 0 && (
        <Notice
          tone="warning"
          message={t('merges.supersededReviews', { count: supersededReviewCount })}
        />
      )}
    </>
  );
}

function MergeButton({ merge, preview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useActionSheet();
  const { showResult } = useToast();
  const [mergeListings, { isLoading }] = useMergeListingsMutation();

  function confirmMerge() {
    const { duplicate, survivor, supersededReviewCount: count } = preview;
    const paragraphs = [
      t('merges.confirmMessage', { duplicate: duplicate.title, survivor: survivor.title }),
      count > 0 && t('merges.supersededReviews', { count }),
    ];
    confirmAction({
      title: t('merges.confirmTitle'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('merges.merge'),
      onConfirm: async () => {
        const hasSucceeded = await showResult(
          mergeListings(merge),
          t('moderation.actions.merge.done'),
        );
        if (hasSucceeded && navigation.isFocused()) navigation.pop(MERGE_SCREEN_COUNT);
      },
    });
  }

  return (
    <ScreenFooter>
      <Button
        icon="git-merge-outline"
        label={t('merges.merge')}
        isLoading={isLoading}
        onPress={confirmMerge}
      />
    </ScreenFooter>
  );
}

/** @param {{merge: import('../../api/schema').MergeRequest}} props */
function MergePreview({ merge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const previewQuery = usePreviewMergeQuery(merge);
  const swapSides = () =>
    navigation.setParams({ targetId: merge.survivorId, survivorId: merge.targetId });
  return (
    <>
      <ScrollContent>
        <QueryView query={previewQuery} skeleton={<TargetsSkeleton />}>
          {(preview) => (
            <>
              <SectionHeader title={t('merges.duplicate')} />
              <TargetCard target={preview.duplicate} />
              <SectionHeader
                title={t('merges.survivor')}
                action={
                  !preview.duplicate.hidden && { label: t('merges.swap'), onPress: swapSides }
                }
              />
              <TargetCard target={preview.survivor} />
              <MergeEffects preview={preview} />
            </>
          )}
        </QueryView>
      </ScrollContent>
      {previewQuery.currentData && <MergeButton merge={merge} preview={previewQuery.currentData} />}
    </>
  );
}

export function MergePreviewScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RequireModerator title={t('merges.previewTitle')}>
      <MergePreview merge={route.params} />
    </RequireModerator>
  );
}
