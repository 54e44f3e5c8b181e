import axios from 'axios';
import { useEffect, useEffectEvent, useState } from 'react';

import { VideoPlayer as DeviceVideoPlayer } from '../../src/services/VideoPlayer';

/** A `<video>` element cannot send headers, so the file is downloaded before it plays. */
export function VideoPlayer({ source: { uri, headers }, ...playerProps }) {
  const [objectUrl, setObjectUrl] = useState(null);
  const reportError = useEffectEvent((error) => {
    if (!axios.isCancel(error)) playerProps.onStatusChange?.('error');
  });

  useEffect(() => {
    const controller = new AbortController();
    axios
      .get(uri, { headers, responseType: 'blob', signal: controller.signal })
      .then((response) => setObjectUrl(URL.createObjectURL(response.data)))
      .catch((error) => reportError(error));
    return () => controller.abort();
  }, [uri, headers]);

  useEffect(() => () => URL.revokeObjectURL(objectUrl), [objectUrl]);

  return objectUrl && <DeviceVideoPlayer source={{ uri: objectUrl }} {...playerProps} />;
}
