import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, shadows, spacing } from '../../theme';
import { Button, useBottomInset } from '../ui';

export const CHECKIN_BUTTON_CLEARANCE = 50;

export function FloatingCheckinButton({ routeParams }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottom = useBottomInset() + spacing.md;
  return (
    <Button
      icon="add"
      label={t('checkins.checkIn')}
      onPress={() => navigation.navigate('Checkin', routeParams)}
      style={[styles.button, { bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
});
