import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { WelcomeArt } from '../../components/art/WelcomeArt';
import { AppText, Button, Column } from '../../components/ui';
import { browsingStarted } from '../../state/authSlice';
import { addOpacity, artColors, spacing } from '../../theme';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.art}>
        <View style={StyleSheet.absoluteFill}>
          <WelcomeArt />
        </View>
      </View>
      <Column style={styles.text}>
        <AppText role="heading" variant="hero" align="center" style={styles.name}>
          {t('common.appName')}
        </AppText>
        <AppText align="center" style={styles.tagline}>
          {t('auth.tagline')}
        </AppText>
        <Button
          variant="inverse"
          label={t('auth.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          variant="inverseOutline"
          label={t('auth.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          variant="inverseText"
          label={t('auth.browseFirst')}
          onPress={() => dispatch(browsingStarted())}
        />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: artColors.forest },
  content: { flexGrow: 1 },
  art: { flexGrow: 1, minHeight: 180, marginTop: spacing.lg },
  text: { paddingHorizontal: spacing.xl },
  name: { color: artColors.paper },
  tagline: {
    marginBottom: spacing.xl,
    paddingHorizontal: spacing.lg,
    fontSize: 17,
    lineHeight: 24,
    color: addOpacity(artColors.paper, 0.86),
  },
});
