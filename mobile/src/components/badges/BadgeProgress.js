import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../i18n/LocaleProvider';
import { spacing } from '../../theme';
import { AppText, Card, Column, ProgressBar, Row } from '../ui';
import { BadgeArt } from './BadgeArt';

/** @param {{badge: import('../../api/schema').BadgeResponse, title?: string}} props */
export function BadgeProgress({ badge, title }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { code, earnedAt, progress, target } = badge;
  const hasProgress = !earnedAt && progress !== null;
  return (
    <Card accessible>
      <Row gap="md">
        <BadgeArt badge={badge} size={48} />
        <Column gap="xs" flex={1}>
          <Row wrap gap="none" justify="space-between" style={styles.heading}>
            <AppText variant="rowTitle">{title ?? t(`badges.${code}.name`)}</AppText>
            <AppText variant="caption" color="onSurfaceSubtle">
              {earnedAt && formatDate(earnedAt, 'shortDate')}
              {hasProgress && t('badges.progress', { progress, target })}
              {!earnedAt && !hasProgress && t('badges.locked')}
            </AppText>
          </Row>
          <AppText variant="caption" color="onSurfaceVariant">
            {t(`badges.${code}.rule`)}
          </AppText>
          {hasProgress && <ProgressBar fraction={progress / target} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: spacing.sm },
});
