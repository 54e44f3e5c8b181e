import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationFailure } from '../../../components/stores/useLocationFailure';
import { useSearchOrigin } from '../../../hooks/useSearchOrigin';

/** Like `useSearchOrigin`, but a city or an area that the user selects overrides the position. */
export function useFinderOrigin(initialStore) {
  const { t } = useTranslation();
  const showLocationFailure = useLocationFailure();
  const { origin, position, status, requestPosition, saveSearchCity } = useSearchOrigin();
  const [isRequesting, setIsRequesting] = useState(false);
  const [recenterCount, setRecenterCount] = useState(0);
  const [selectedOrigin, setSelectedOrigin] = useState(
    initialStore?.cityName && {
      name: initialStore.cityName,
      lat: initialStore.lat,
      lng: initialStore.lng,
    },
  );

  async function selectPosition() {
    setIsRequesting(true);
    const reading = await requestPosition();
    setIsRequesting(false);
    if (!reading.position) return showLocationFailure(reading.status);
    setSelectedOrigin(null);
    setRecenterCount((count) => count + 1);
  }

  function selectCity({ name, lat, lng }) {
    saveSearchCity({ name, lat, lng });
    setSelectedOrigin({ name, lat, lng });
  }

  return {
    origin: selectedOrigin ?? origin,
    position,
    isAtPosition: !selectedOrigin && position !== null,
    recenterCount,
    status: isRequesting ? 'locating' : status,
    selectPosition,
    selectCity,
    selectArea: ({ lat, lng }) =>
      setSelectedOrigin({ name: t('finder.thisArea'), lat, lng, keepsZoom: true }),
  };
}
