import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { VISIBILITY_ICONS } from '../../lib/rondas';
import { artColors, getAccentColor, radii, spacing } from '../../theme';
import { Gourd } from '../art/Gourd';
import { Sprig } from '../art/Sprig';
import { AppText, Column, Icon, Row } from '../ui';

const THUMBNAIL_SIZE = 56;

function WatermarkSprig({ transform }) {
  return <Sprig transform={transform} color={artColors.paper} opacity={0.18} />;
}

export function RondaThumbnail({ ronda }) {
  return (
    <View style={[styles.thumbnail, { backgroundColor: getAccentColor(ronda.id) }]}>
      <Svg aria-hidden width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
        <WatermarkSprig transform="translate(46 76) rotate(-12) scale(0.42)" />
      </Svg>
    </View>
  );
}

/**
 * @param {object} props
 * @param {import('../../api/schema').RondaSummary} props.ronda
 * @param {boolean} [props.isLarge] For the top of a screen, where the name is its heading.
 */
export function RondaCover({ ronda, isLarge = false }) {
  const { t } = useTranslation();
  const backgroundColor = getAccentColor(ronda.id);
  return (
    <Column gap="xs" style={[styles.cover, isLarge && styles.large, { backgroundColor }]}>
      <View style={styles.watermark}>
        <Svg aria-hidden width={240} height={200}>
          <WatermarkSprig transform="translate(78 256) rotate(-20) scale(0.7)" />
          <WatermarkSprig
            transform={`translate(156 228) rotate(12) scale(${isLarge ? 1.2 : 0.78})`}
          />
        </Svg>
      </View>
      {isLarge && (
        <View>
          <Svg aria-hidden width={150} height={92}>
            <Gourd transform="translate(-6 16) scale(0.3)" bodyColor="#3B3632" />
            <Gourd transform="translate(84 16) scale(0.3)" bodyColor="#D9A559" />
            <Gourd transform="translate(31 0) scale(0.38)" bodyColor="#6B3519" />
          </Svg>
        </View>
      )}
      <Row gap="xs">
        <Icon name={VISIBILITY_ICONS[ronda.visibility]} size={13} color={artColors.paper} />
        <AppText variant="overline" style={styles.text}>
          {t(`rondas.visibility.${ronda.visibility}.name`)}
          {isLarge && ronda.topic !== 'other' && ` · ${t(`rondas.topics.${ronda.topic}`)}`}
        </AppText>
      </Row>
      <AppText
        role={isLarge ? 'heading' : undefined}
        variant={isLarge ? 'title' : 'subtitle'}
        style={styles.text}
      >
        {ronda.name}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.control, overflow: 'hidden' },
  cover: { minHeight: 92, justifyContent: 'flex-end', padding: 14, overflow: 'hidden' },
  large: { padding: spacing.lg, borderRadius: radii.card },
  watermark: { position: 'absolute', right: 0, bottom: 0 },
  text: { color: artColors.paper },
});
