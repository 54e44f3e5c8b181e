/** Opens the Feed and waits until the server has accepted the app's event socket. */
export async function openConnectedFeed(app, session) {
  const firstEvent = app.page
    .waitForEvent('websocket', { timeout: 0 })
    .then((socket) => socket.waitForEvent('framereceived'));
  await app.openPath('/feed', session);
  await firstEvent;
}

/** Creates two users, the first following the second, who has one check-in. */
export async function createFollowerAndAuthor(api) {
  const follower = await api.createUser('Ana Prueba');
  const author = await api.createUser('Bruno Sosa');
  const variant = await api.findVariant('Canarias', 'Serena');
  const data = { followeeId: author.user.id };
  await api.sendRequest('POST', '/follows', { session: follower, data });
  const checkin = await api.createCheckin(author, variant, { note: 'Morning mate' });
  return { follower, author, variant, checkin };
}
