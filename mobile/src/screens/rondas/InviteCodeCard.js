import { useTranslation } from 'react-i18next';

import { AppText, Icon, Row, Touchable } from '../../components/ui';
import { formatInviteCode } from '../../lib/rondas';
import { createThemedStyles, radii, spacing } from '../../theme';

export function InviteCodeCard({ code, onCopy }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const spelledCode = [...code].join(' ');
  return (
    <Touchable
      aria-label={`${t('rondas.invite.copyCode')}: ${spelledCode}`}
      onPress={onCopy}
      style={styles.card}
    >
      <Row>
        <AppText variant="overline" color="primary">
          {t('rondas.invite.code')}
        </AppText>
        <Icon name="copy-outline" size={15} color="primary" />
      </Row>
      <AppText variant="title" align="center" style={styles.code}>
        {formatInviteCode(code)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  code: { letterSpacing: 2 },
}));
