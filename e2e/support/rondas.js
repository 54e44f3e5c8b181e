export async function createRonda(api, owner, { members = [], ...overrides } = {}) {
  const data = { name: 'Sunday Circle', visibility: 'invite', ...overrides };
  const ronda = await api.sendRequest('POST', '/rondas', { session: owner, data });
  for (const session of members) {
    await api.sendRequest('POST', '/rondas/join', {
      session,
      data: { inviteCode: ronda.inviteCode },
    });
  }
  return ronda;
}
