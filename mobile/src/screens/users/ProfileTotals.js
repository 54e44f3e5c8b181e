import { useTranslation } from 'react-i18next';

import { AppText, Card, Column, Row } from '../../components/ui';
import { useLocale } from '../../i18n/LocaleProvider';

/** @param {{profile: import('../../api/schema').ProfileResponse}} props */
export function ProfileTotals({ profile }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const totals = {
    checkins: profile.checkinCount,
    reviews: profile.tasteProfile.reviewCount,
    variants: profile.variantCount,
  };
  return (
    <Card>
      <Row>
        {Object.entries(totals).map(([name, count]) => (
          <Column key={name} accessible gap="none" flex={1} align="center">
            <AppText variant="heading">{formatNumber(count)}</AppText>
            <AppText variant="caption" color="onSurfaceSubtle" align="center">
              {t(`profile.totals.${name}`, { count })}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
