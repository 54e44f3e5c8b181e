import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { buildAuthHeaders } from '../api/client';
import { useServices } from '../services/ServicesContext';

/**
 * The `source` of an image or video. It is memoized, because a new object loads the file again.
 *
 * @param {string} url A URL relative to the API's address, or a local URI.
 */
export function useMediaSource(url) {
  const { apiUrl } = useServices();
  const token = useSelector((state) => state.auth.token);
  return useMemo(
    () => (isApiUrl(url) ? { uri: apiUrl + url, headers: buildAuthHeaders(token) } : { uri: url }),
    [apiUrl, token, url],
  );
}

function isApiUrl(url) {
  return url.startsWith('/');
}

/** A video's thumbnail is its poster. A local file has none, and keeps its URI. */
export function getThumbnailUrl(url) {
  return isApiUrl(url) ? `${url}?size=thumbnail` : url;
}
