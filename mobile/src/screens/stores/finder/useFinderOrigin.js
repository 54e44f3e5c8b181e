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
    // A new object recenters the map even when the position is unchanged.
    if (reading.position) setSelectedOrigin({ ...reading.position });
    else showLocationFailure(reading.status);
  }

  function selectCity({ name, lat, lng }) {
    saveSearchCity({ name, lat, lng });
    setSelectedOrigin({ name, lat, lng });
  }

  return {
    origin: selectedOrigin ?? origin,
    position,
    status: isRequesting ? 'locating' : status,
    selectPosition,
    selectCity,
    selectArea: ({ lat, lng }) =>
      setSelectedOrigin({ name: t('finder.thisArea'), lat, lng, keepsZoom: true }),
  };
}
