/**
 * @typedef {{lat: number, lng: number}} Position
 * @typedef {Position & {lngDelta: number}} Region A map's center and its width in degrees.
 */

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_MERCATOR_LATITUDE = 85.05;

/** Three decimals, about 100 m: the most that a search reveals of the user's position. */
export function roundPosition({ lat, lng }) {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export function calculateDistanceKm(first, second) {
  const calculateHaversine = (degrees) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct =
    Math.cos(first.lat * RADIANS_PER_DEGREE) * Math.cos(second.lat * RADIANS_PER_DEGREE);
  const haversine =
    calculateHaversine(second.lat - first.lat) +
    cosineProduct * calculateHaversine(second.lng - first.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** @returns {Region} */
export function buildRegion({ lat, lng }, widthKm) {
  const kmPerDegree = EARTH_RADIUS_KM * RADIANS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  return { lat, lng, lngDelta: Math.min(180, widthKm / kmPerDegree) };
}

/** Web Mercator coordinates, from 0 to 1, starting in the north-west. */
export function projectPosition({ lat, lng }) {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}
