import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { NOTIFICATION_ICONS } from './notificationIcons';
import { NotificationsGuestState } from './NotificationsGuestState';
import { PushPermissionCard } from './PushPermissionCard';
import {
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingMutation,
} from '../../api/notifications';
import {
  AppText,
  ListGroup,
  ListRow,
  QueryView,
  RowsSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
  useToast,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { artColors, useTheme } from '../../theme';

const NOTIFICATION_TYPES = Object.keys(NOTIFICATION_ICONS);

function SettingRow({ type, isEnabled }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showResult } = useToast();
  const [updateSetting, { isLoading }] = useUpdateNotificationSettingMutation();
  const title = t(`notifications.types.${type}.name`);

  function handleChange(isNowEnabled) {
    // One request at a time, so that the server cannot apply two changes out of order.
    if (!isLoading) showResult(updateSetting({ type, isEnabled: isNowEnabled }));
  }

  return (
    <ListRow
      icon={`${NOTIFICATION_ICONS[type]}-outline`}
      title={title}
      subtitle={t(`notifications.types.${type}.description`)}
      action={
        <Switch
          aria-label={title}
          value={isEnabled}
          onValueChange={handleChange}
          trackColor={{ false: colors.onSurfaceSubtle, true: colors.primary }}
          thumbColor={artColors.paper}
        />
      }
    />
  );
}

function NotificationSettings() {
  const { t } = useTranslation();
  const query = useGetNotificationSettingsQuery();
  return (
    <ScrollContent>
      <PushPermissionCard />
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={NOTIFICATION_TYPES.length} />}>
        {({ mutedTypes }) => (
          <>
            <ListGroup>
              {NOTIFICATION_TYPES.map((type) => (
                <SettingRow key={type} type={type} isEnabled={!mutedTypes.includes(type)} />
              ))}
            </ListGroup>
            <AppText variant="caption" color="onSurfaceSubtle">
              {t('notifications.settingsHint')}
            </AppText>
          </>
        )}
      </QueryView>
    </ScrollContent>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen>
      <ScreenHeader title={t('notifications.settingsTitle')} />
      {user ? <NotificationSettings /> : <NotificationsGuestState />}
    </Screen>
  );
}
