import axios from 'axios';

import { sessionExpired } from '../state/authSlice';

const REQUEST_TIMEOUT_MS = 12_000;
/** For a request that the user waits on, and that has an offline alternative. */
export const SHORT_TIMEOUT_MS = 5000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/**
 * @typedef {object} ApiError
 * @property {number | null} status Null when no response arrived.
 * @property {string} code A key under `errors` in the translations.
 * @property {string[]} fields The request fields at fault.
 */

/** A proxy or the body limit can answer without the API's error body. @returns {ApiError} */
export function buildResponseError(status, body) {
  const defaultCode = status === 413 ? 'content_too_large' : 'unexpected';
  return { status, code: body?.code ?? defaultCode, fields: body?.fields ?? [] };
}

/** @returns {ApiError} */
export function buildTransportError(code) {
  return { status: null, code, fields: [] };
}

/**
 * True when no response arrived, or the response reports a timeout or an outage.
 * @param {ApiError | undefined} error
 */
export function isConnectionError(error) {
  const hasNoResponse = ['no_connection', 'timeout'].includes(error?.code);
  return hasNoResponse || [408, 502, 503, 504].includes(error?.status);
}

function convertAxiosError(error) {
  if (error.response) return buildResponseError(error.response.status, error.response.data);
  return buildTransportError(error.code === 'ETIMEDOUT' ? 'timeout' : 'no_connection');
}

export function buildAuthHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** A late response to a request of an earlier session must not end the current one. */
export function handleSessionExpiry(error, requestToken, { dispatch, getState }) {
  if (error.code === 'session_expired' && requestToken === getState().auth.token) {
    dispatch(sessionExpired());
  }
}

/** RTK Query's base query. Takes an axios config; `isAnonymous` omits the bearer token. */
export async function sendRequest(
  { isAnonymous = false, ...config },
  { dispatch, getState, extra, signal },
) {
  const token = isAnonymous ? null : getState().auth.token;
  try {
    const response = await httpClient.request({
      ...config,
      baseURL: extra.apiUrl,
      headers: buildAuthHeaders(token),
      signal,
    });
    return { data: response.data || null };
  } catch (axiosError) {
    const error = convertAxiosError(axiosError);
    handleSessionExpiry(error, token, { dispatch, getState });
    return { error };
  }
}
