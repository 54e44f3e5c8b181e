import {
  buildAuthHeaders,
  buildResponseError,
  buildTransportError,
  handleSessionExpiry,
} from './client';

const STALL_TIMEOUT_MS = 30_000;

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

/** The system can purge the cache directory. The 4xx status marks the error as not retryable. */
export async function requireLocalFile(localFiles, uri) {
  if ((await localFiles.getFileSize(uri)) === null) {
    throw buildResponseError(410, { code: 'file_missing' });
  }
}

/** A large file may take any time, so the timeout counts from the last progress event. */
async function uploadWithStallTimeout(localFiles, uri, { onProgress, signal, ...options }) {
  const abortController = new AbortController();
  const abortUpload = () => abortController.abort();
  let timeoutId = setTimeout(abortUpload, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortUpload);
  if (signal?.aborted) abortUpload();

  function handleProgress({ bytesSent, totalBytes }) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(abortUpload, STALL_TIMEOUT_MS);
    onProgress?.(bytesSent / totalBytes);
  }

  try {
    return await localFiles.uploadFile(uri, {
      ...options,
      onProgress: handleProgress,
      signal: abortController.signal,
    });
  } catch {
    if (signal?.aborted) throw buildTransportError('upload_cancelled');
    throw buildTransportError(abortController.signal.aborted ? 'timeout' : 'no_connection');
  } finally {
    clearTimeout(timeoutId);
  }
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
    await requireLocalFile(localFiles, attachment.uri);

    const response = await uploadWithStallTimeout(localFiles, attachment.uri, {
      url: `${apiUrl}/media`,
      fieldName: 'file',
      headers: buildAuthHeaders(token),
      onProgress,
      signal,
    });
    if (response.status === 201) return parseBody(response).id;

    const error = buildResponseError(response.status, parseBody(response));
    handleSessionExpiry(error, token, { dispatch, getState });
    throw error;
  };
}
