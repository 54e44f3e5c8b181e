import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, Icon, ListGroup, Row } from '../../components/ui';
import { createThemedStyles, radii, spacing } from '../../theme';

/**
 * @param {object} props
 * @param {string} props.keyPrefix Under it, each topic has a translated `title` and `text`.
 * @param {Record<string, string>} props.iconsByTopic In display order.
 */
export function TopicList({ keyPrefix, iconsByTopic, isDestructive = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ListGroup>
      {Object.entries(iconsByTopic).map(([topic, icon]) => (
        <Column key={topic} gap="sm" style={styles.topic}>
          <Row gap="md">
            <View style={[styles.iconCircle, isDestructive && styles.destructiveCircle]}>
              <Icon name={icon} size={18} color={isDestructive ? 'error' : 'primary'} />
            </View>
            <AppText role="heading" variant="rowTitle">
              {t(`${keyPrefix}.${topic}.title`)}
            </AppText>
          </Row>
          {t(`${keyPrefix}.${topic}.text`)
            .split('\n')
            .map((paragraph) => (
              <AppText key={paragraph} color="onSurfaceVariant">
                {paragraph}
              </AppText>
            ))}
        </Column>
      ))}
    </ListGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  topic: { paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
  iconCircle: {
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
  destructiveCircle: { backgroundColor: colors.errorContainer },
}));
