export async function grantPosition(context, { lat, lng }) {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lng });
}

/** Chromium denies every permission that is missing from an explicit list. */
export function denyPosition(context) {
  return context.grantPermissions([]);
}

export async function createActiveStore(api, data) {
  const store = await api.sendRequest('POST', '/stores', { session: await api.createUser(), data });
  for (let count = 0; count < store.missingConfirmationCount; count += 1) {
    const session = await api.createUser();
    await api.sendRequest('POST', `/stores/${store.id}/confirmations`, { session });
  }
}

/** With `position`, finds the nearest store of that name. */
export async function findStore(api, query, position) {
  const { items } = await api.sendRequest('GET', '/stores', { params: { query, ...position } });
  return items.find(({ name }) => name === query);
}
