import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { uploadAttachment } from '../api/media';

/** `progress` is from 0 to 1 during an upload, and null otherwise. Unmounting cancels the upload. */
export function useMediaUpload() {
  const dispatch = useDispatch();
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);
  // Submitting a refused form again does not upload its file again.
  const [mediaIdsByUri] = useState(() => new Map());

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  /** Has the result of `uploadAttachment`. */
  async function uploadFile(attachment) {
    if (!attachment?.uri) return dispatch(uploadAttachment(attachment));
    if (mediaIdsByUri.has(attachment.uri)) return mediaIdsByUri.get(attachment.uri);

    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);
    try {
      const mediaId = await dispatch(
        uploadAttachment(attachment, { onProgress: setProgress, signal }),
      );
      mediaIdsByUri.set(attachment.uri, mediaId);
      return mediaId;
    } finally {
      setProgress(null);
    }
  }

  return { uploadFile, cancelUpload: () => abortControllerRef.current?.abort(), progress };
}
