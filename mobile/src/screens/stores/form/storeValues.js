export const INLINE_ERROR_FIELDS = ['name', 'address', 'website'];

/** `city` is set only when the user chose one; otherwise the server reads it from `address`. */
export const EMPTY_STORE_VALUES = {
  name: '',
  type: 'latin_grocery',
  address: '',
  city: null,
  pin: null,
  website: '',
  hours: null,
};

/** @param {import('../../../api/schema').StoreResponse} store */
export function buildStoreValues({
  name,
  type,
  address,
  cityName,
  lat,
  lng,
  isApproximate,
  website,
  hours,
}) {
  return {
    name,
    type,
    address: address ?? '',
    city: isApproximate ? { name: cityName, lat, lng } : null,
    pin: lat === null || isApproximate ? null : { lat, lng },
    website: website ?? '',
    hours,
  };
}

/** The fields that the duplicate check compares. */
export function buildStoreIdentity({ name, type, address, city, pin, website }) {
  if (type === 'online') return { name, type, website };
  const position = pin ?? city;
  return {
    name,
    type,
    website,
    address,
    lat: position?.lat,
    lng: position?.lng,
    isApproximate: !pin,
  };
}

/** @returns {import('../../../api/schema').StoreUpdateRequest} */
export function buildStoreRequest(values) {
  return { ...buildStoreIdentity(values), hours: values.type === 'online' ? null : values.hours };
}
