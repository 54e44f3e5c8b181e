import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useSheet } from './SheetProvider';

/**
 * @typedef {object} Action
 * @property {string} label
 * @property {() => void} onPress
 * @property {string} [icon]
 * @property {boolean} [isDestructive]
 * @property {boolean} [isSelected] Makes the action one of several choices.
 */

/** @param {{title: string, message?: string, actions: Action[]}} props */
function ActionSheet({ title, message, actions }) {
  const { closeSheet } = useSheet();
  return (
    <Sheet title={title}>
      {message && <AppText color="onSurfaceVariant">{message}</AppText>}
      <ListGroup>
        {actions.map(({ label, icon, isDestructive, isSelected, onPress }) => (
          <ListRow
            key={label}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            title={label}
            icon={icon}
            isDestructive={isDestructive}
            trailing={isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
            onPress={() => {
              closeSheet();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
}) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();

  function handleConfirm() {
    closeSheet();
    onConfirm();
  }

  return (
    <Sheet title={title}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        onPress={handleConfirm}
      />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={closeSheet} />
    </Sheet>
  );
}

export function useActionSheet() {
  const { openSheet } = useSheet();
  return useMemo(
    () => ({
      showActions: (props) => openSheet(<ActionSheet {...props} />),
      confirmAction: (props) => openSheet(<ConfirmationSheet {...props} />),
    }),
    [openSheet],
  );
}
