import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApplyDecisionMutation } from '../../api/moderation';
import { Button, Row, ScreenFooter, useActionSheet, useToast } from '../../components/ui';

const BUTTON_VARIANTS = {
  approve: 'primary',
  reopen: 'primary',
  unhide: 'tonal',
  reinstate: 'tonal',
  dismiss: 'secondary',
  hide: 'destructive',
  suspend: 'destructive',
};

function isDestructive(type) {
  return BUTTON_VARIANTS[type] === 'destructive';
}

/** @param {{target: import('../../api/schema').TargetResponse}} props */
export function DecisionButtons({ target }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useActionSheet();
  const { showResult } = useToast();
  const [applyDecision, { isLoading, originalArgs }] = useApplyDecisionMutation();

  async function sendDecision(type) {
    const request = applyDecision({ type, targetType: target.type, targetId: target.id });
    const hasSucceeded = await showResult(request, t(`moderation.actions.${type}.done`));
    // A destructive decision keeps the screen open, to undo it or to go on to the author.
    if (hasSucceeded && !isDestructive(type) && navigation.isFocused()) navigation.goBack();
  }

  function confirmDecision(type) {
    confirmAction({
      title: t(`moderation.actions.${type}.confirmTitle`),
      message: t(`moderation.actions.${type}.confirmMessage`),
      confirmLabel: t(`moderation.actions.${type}.label`),
      onConfirm: () => sendDecision(type),
    });
  }

  const decisionTypes = target.availableActions.filter((type) => type in BUTTON_VARIANTS);
  if (decisionTypes.length === 0) return null;
  return (
    <ScreenFooter>
      <Row wrap>
        {decisionTypes.map((type) => (
          <Button
            key={type}
            variant={BUTTON_VARIANTS[type]}
            label={t(`moderation.actions.${type}.label`)}
            disabled={isLoading}
            isLoading={isLoading && originalArgs.type === type}
            onPress={() => (isDestructive(type) ? confirmDecision(type) : sendDecision(type))}
            style={styles.button}
          />
        ))}
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
