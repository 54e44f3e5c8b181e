import { useEffect, useRef, useState } from 'react';

import { buildRegion } from '../../../lib/geo';

const VISIBLE_STORE_COUNT = 10;
const MIN_WIDTH_KM = 2;
// Twice the distance, and a margin for the pin.
const WIDTH_PER_DISTANCE = 2.2;

/** Centers the map when `origin` or `recenterCount` changes, wide enough for the nearest `matches`. */
export function useMapRegion({ origin, recenterCount }, matches = []) {
  const mapRef = useRef(null);
  const farthestKm = matches.slice(0, VISIBLE_STORE_COUNT).at(-1)?.distanceKm ?? 0;
  const widthKm = Math.max(MIN_WIDTH_KM, farthestKm * WIDTH_PER_DISTANCE);
  const [region, setRegion] = useState(() => buildRegion(origin, widthKm));

  useEffect(() => {
    if (!origin.keepsZoom) mapRef.current.showRegion(buildRegion(origin, widthKm));
  }, [origin, recenterCount, widthKm]);

  return { mapRef, region, setRegion, showRegion: (target) => mapRef.current.showRegion(target) };
}
