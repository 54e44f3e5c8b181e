import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  useGetPushPermissionQuery,
  useRegisterDeviceTokenMutation,
  useRequestPushPermissionMutation,
} from '../../api/push';
import { useIsInForeground, useResumeEffect } from '../../hooks/useForeground';
import { useServices } from '../../services/ServicesContext';
import { preferencesChanged } from '../../state/preferencesSlice';
import { useActionSheet, useIsSheetOpen } from '../ui';

/** Asks once per phone, after a relevant action and after any badge that it earned. */
function usePermissionPrompt(permission) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirmAction } = useActionSheet();
  const [requestPermission] = useRequestPushPermissionMutation();
  const isSheetOpen = useIsSheetOpen();
  const isDue = useSelector(
    ({ pushPrompt, preferences, earnedBadges }) =>
      pushPrompt.isTriggered && !preferences.hasSeenPushPrompt && earnedBadges.length === 0,
  );

  useEffect(() => {
    if (!isDue || isSheetOpen || permission !== 'undetermined') return;
    dispatch(preferencesChanged({ hasSeenPushPrompt: true }));
    confirmAction({
      title: t('push.promptTitle'),
      message: t('push.promptMessage'),
      confirmLabel: t('push.enable'),
      cancelLabel: t('push.dismiss'),
      isDestructive: false,
      onConfirm: () => requestPermission(t('notifications.title')),
    });
  }, [confirmAction, dispatch, isDue, isSheetOpen, permission, requestPermission, t]);
}

/** Registers on every return to the foreground, which covers a new token and a failed request. */
function useDeviceRegistration(permission) {
  const sessionToken = useSelector((state) => state.auth.token);
  const isInForeground = useIsInForeground();
  const [registerDeviceToken] = useRegisterDeviceTokenMutation();
  useEffect(() => {
    if (sessionToken && isInForeground && permission === 'granted') registerDeviceToken();
  }, [isInForeground, permission, registerDeviceToken, sessionToken]);
}

function useTapNavigation() {
  const navigation = useNavigation();
  const { push } = useServices();
  useEffect(() => {
    const subscription = push.addTapListener(() => navigation.navigate('Notifications'));
    return () => subscription.remove();
  }, [navigation, push]);
}

export function usePushNotifications() {
  const { data: permission, refetch } = useGetPushPermissionQuery();
  // The user may return from the system settings.
  useResumeEffect(refetch);
  usePermissionPrompt(permission);
  useDeviceRegistration(permission);
  useTapNavigation();
}
