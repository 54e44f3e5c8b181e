import { useTranslation } from 'react-i18next';

import { useListBadgesQuery } from '../../api/badges';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { AppText, Button, Column, Sheet, useSheet } from '../ui';
import { BadgeArt } from './BadgeArt';
import { BadgeProgress } from './BadgeProgress';
import { Confetti } from './Confetti';

function findNextBadge(badges, earnedCode) {
  const getFraction = (badge) => badge.progress / badge.target;
  const [nextBadge] = badges
    .filter((badge) => !badge.earnedAt && badge.code !== earnedCode)
    .sort((first, second) => getFraction(second) - getFraction(first));
  return nextBadge;
}

/** @param {{badge: import('../../api/schema').BadgeResponse}} props */
export function BadgeEarnedSheet({ badge }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const user = useCurrentUser();
  const { data: badges = [] } = useListBadgesQuery(user?.id, { skip: !user });
  const nextBadge = findNextBadge(badges, badge.code);

  return (
    <Sheet title={t('badges.earned')} isTitleHidden>
      <Column align="center">
        <Confetti />
        <BadgeArt badge={badge} size={156} />
      </Column>
      <Column gap="xs" align="center">
        <AppText variant="overline" color="onSurfaceSubtle">
          {t('badges.earned')}
        </AppText>
        <AppText role="heading" variant="title" align="center">
          {t(`badges.${badge.code}.name`)}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {t(`badges.${badge.code}.praise`)}
        </AppText>
      </Column>
      {nextBadge && (
        <BadgeProgress
          badge={nextBadge}
          title={t('badges.next', { name: t(`badges.${nextBadge.code}.name`) })}
        />
      )}
      <Button label={t('common.done')} onPress={closeSheet} />
    </Sheet>
  );
}
