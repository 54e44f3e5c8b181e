import {
  buildAuthHeaders,
  buildResponseError,
  buildTransportError,
  handleSessionExpiry,
} from './client';

/**
 * A form's photo or video, as serializable data: a file on the phone, or one on the server.
 *
 * @typedef {{type: 'photo' | 'video', uri: string} | {mediaId: string, url: string}} Attachment
 */

/** @returns {Attachment | null} */
export function buildRemoteAttachment(mediaId, url) {
  return mediaId ? { mediaId, url } : null;
}

/** Returns the `url` prop for `MediaImage`, or null without an attachment. */
export function getAttachmentUrl(attachment) {
  return attachment?.uri ?? attachment?.url ?? null;
}

function parseBody({ headers, body }) {
  const isJson = new Headers(headers).get('Content-Type')?.startsWith('application/json');
  return isJson ? JSON.parse(body) : null;
}

/**
 * A thunk that resolves to the attachment's media ID, or to null without one. It uploads only a
 * local file, and rejects with an `ApiError`.
 *
 * @param {Attachment | null} attachment
 * @param {{onProgress?: (fraction: number) => void, signal?: AbortSignal}} [options]
 */
export function uploadAttachment(attachment, { onProgress, signal } = {}) {
  return async (dispatch, getState, { apiUrl, localFiles }) => {
    if (!attachment?.uri) return attachment?.mediaId ?? null;
    const { token } = getState().auth;
    // The system can purge the cache directory. The 4xx status marks the error as not retryable.
    if ((await localFiles.getFileSize(attachment.uri)) === null) {
      throw buildResponseError(410, { code: 'file_missing' });
    }

    const response = await localFiles
      .uploadFile(attachment.uri, {
        url: `${apiUrl}/media`,
        fieldName: 'file',
        headers: buildAuthHeaders(token),
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
        signal,
      })
      .catch(() => {
        throw buildTransportError(signal?.aborted ? 'upload_cancelled' : 'no_connection');
      });
    if (response.status === 201) return parseBody(response).id;

    const error = buildResponseError(response.status, parseBody(response));
    handleSessionExpiry(error, token, { dispatch, getState });
    throw error;
  };
}
