import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE, spacing } from '../../theme';

/** The header of a stack screen. `children` are its actions. */
export function ScreenHeader({ title, hasCloseButton = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={hasCloseButton ? 'close' : 'chevron-back'}
        label={hasCloseButton ? t('common.close') : t('common.back')}
        onPress={navigation.goBack}
      />
      <Column flex={1}>
        {Boolean(title) && (
          <AppText role="heading" variant="rowTitle" align="center" numberOfLines={2}>
            {title}
          </AppText>
        )}
      </Column>
      <Row style={styles.actions}>{children}</Row>
    </Row>
  );
}

/** The large header of a tab. `children` are its actions. */
export function TabHeader({ title, leading, color, children }) {
  return (
    <Row style={styles.header}>
      {leading}
      <Column flex={1}>
        <AppText role="heading" variant="title" color={color} numberOfLines={1}>
          {title}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  actions: { minWidth: MIN_TOUCH_SIZE },
});
