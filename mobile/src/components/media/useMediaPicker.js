import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findExceededLimit, MAX_PHOTO_EDGE_LENGTH } from '../../lib/mediaLimits';
import { useServices } from '../../services/ServicesContext';
import { useActionSheet, useToast } from '../ui';

const CAMERA_ICONS = { photo: 'camera-outline', video: 'videocam-outline' };

/**
 * Gets a file that is ready to upload from the camera or the library, and explains any refusal.
 *
 * @param {object} options
 * @param {('photo' | 'video')[]} [options.mediaTypes]
 * @param {(attachment: import('../../api/media').Attachment) => void} options.onPicked
 */
export function useMediaPicker({
  mediaTypes = ['photo'],
  maxEdgeLength = MAX_PHOTO_EDGE_LENGTH,
  cropsToSquare = false,
  onPicked,
}) {
  const { t } = useTranslation();
  const { localFiles, mediaPicker } = useServices();
  const { confirmAction, showActions } = useActionSheet();
  const { showError, showToast } = useToast();
  const [isPreparing, setIsPreparing] = useState(false);

  function explainDeniedPermission(source) {
    confirmAction({
      title: t(`media.permissions.${source}.title`),
      message: t(`media.permissions.${source}.message`),
      confirmLabel: t('media.permissions.openSettings'),
      isDestructive: false,
      onConfirm: openSettings,
    });
  }

  async function prepareAsset({ type, uri: assetUri, durationSeconds }) {
    const uri =
      type === 'photo' ? await mediaPicker.resizePhoto(assetUri, maxEdgeLength) : assetUri;
    const byteCount = await localFiles.getFileSize(uri);
    const code = findExceededLimit({ type, byteCount, durationSeconds });
    if (code) showError({ code });
    else onPicked({ type, uri });
  }

  /** @param {'camera' | 'library'} source */
  async function pickMedia(source, allowedTypes = mediaTypes) {
    setIsPreparing(true);
    try {
      if (await mediaPicker.requestPermission(source)) {
        const asset = await mediaPicker.pickAsset({
          source,
          mediaTypes: allowedTypes,
          cropsToSquare,
        });
        if (asset) await prepareAsset(asset);
      } else {
        explainDeniedPermission(source);
      }
    } catch (error) {
      console.error(`Picking media failed for source=${source}`, error);
      showToast(t(`media.pickFailed.${source}`), 'error');
    } finally {
      setIsPreparing(false);
    }
  }

  function showMediaSources({ title, extraActions = [] }) {
    // One action per type, because Android's camera opens for either photos or videos.
    const cameraActions = mediaTypes.map((type) => ({
      label: t(`media.capture.${type}`),
      icon: CAMERA_ICONS[type],
      onPress: () => pickMedia('camera', [type]),
    }));
    const libraryAction = {
      label: t('media.chooseFromLibrary'),
      icon: 'images-outline',
      onPress: () => pickMedia('library'),
    };
    showActions({ title, actions: [...cameraActions, libraryAction, ...extraActions] });
  }

  return { pickMedia, showMediaSources, isPreparing };
}
