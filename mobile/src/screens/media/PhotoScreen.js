import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomableView } from './ZoomableView';
import { AppText, Button, Column, Icon, IconButton, MediaImage } from '../../components/ui';
import { addOpacity, artColors, spacing } from '../../theme';

export function PhotoScreen({ navigation, route }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState('loading');

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={artColors.paper} />
      )}
      {status === 'failed' ? (
        <Column align="center" gap="lg">
          <Icon name="image-outline" size={48} color={artColors.paper} />
          <AppText variant="heading" align="center" style={styles.message}>
            {t('media.loadFailed')}
          </AppText>
          <Button
            variant="inverse"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => setStatus('loading')}
          />
        </Column>
      ) : (
        <ZoomableView onDismiss={navigation.goBack}>
          <MediaImage
            url={route.params.url}
            label={t('media.photo')}
            contentFit="contain"
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </ZoomableView>
      )}
      <IconButton
        icon="close"
        label={t('common.close')}
        color={artColors.paper}
        onPress={navigation.goBack}
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: artColors.ink },
  message: { color: artColors.paper },
  closeButton: {
    position: 'absolute',
    left: spacing.lg,
    backgroundColor: addOpacity(artColors.ink, 0.6),
  },
});
