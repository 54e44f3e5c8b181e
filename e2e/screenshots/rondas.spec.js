import { expect, test } from '../support/fixtures';
import { createRonda } from '../support/rondas';

test('Rondas of an owner', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/rondas', await api.logInDemoUser());
  await captureScreen('rondas');
  await app.pressButton(/Amargos del Sur/);
  await expect(app.getByRole('article').first()).toBeVisible();
  await captureScreen('ronda-detail');

  await app.pressButton(t('checkins.checkIn'));
  await app.getByRole('checkbox', /Mate in Barcelona/).scrollIntoViewIfNeeded();
  await captureScreen('ronda-checkin');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('rondas.memberCount', { count: 8 }));
  await captureScreen('ronda-members');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('rondas.invite.action'));
  await captureScreen('ronda-invite');
  await app.pressButton(t('rondas.invite.email'));
  await captureScreen('ronda-invite-email');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));

  await app.pressButton(t('rondas.leave.action'));
  await captureScreen('ronda-leave-owner');
  await app.pressButton(t('rondas.transfer.action'));
  await app.pressButton(/Kasia Nowak/);
  await captureScreen('ronda-transfer');
});

test('Creating a Ronda', async ({ api, app, captureScreen, t }) => {
  await app.openPath('/rondas', await api.createUser());
  await captureScreen('rondas-empty');
  await app.pressButton(t('rondas.enterCode'));
  await app.fillField(t('rondas.invite.code'), 'ABCDE 23456');
  await app.pressButton(t('rondas.joinRonda'));
  await expect(app.getByText(t('errors.invalid_invite_code'))).toBeVisible();
  await captureScreen('ronda-wrong-code');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('rondas.create'));
  await app.fillField(t('rondas.form.name'), 'Materos de la Facultad de Arquitectura');
  await captureScreen('ronda-create');
  await app.pressButton(t('rondas.createRonda'));
  await app.pressButton(t('common.done'));
  await expect(app.getByText(t('rondas.noPostsTitle'))).toBeVisible();
  await captureScreen('ronda-detail-empty');
});

test('Managing a Ronda', async ({ api, app, captureScreen, t }) => {
  const [owner, member] = [await api.createUser(), await api.createUser('Bruno Teixeira')];
  const ronda = await createRonda(api, owner, { members: [member] });
  await api.sendRequest('DELETE', `/rondas/${ronda.id}/members/${member.user.id}`, {
    session: owner,
  });
  await app.openPath(`/rondas/${ronda.id}`, owner);

  await app.pressButton(t('common.moreOptions'));
  await app.pressButton(t('rondas.bans.title'));
  await captureScreen('ronda-removed-members');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.moreOptions'));
  await app.pressButton(t('rondas.form.editTitle'));
  await app.getByText(t('rondas.visibility.public.name')).click();
  await captureScreen('ronda-edit');
});

test('Rondas of a guest', async ({ api, app, captureScreen, t }) => {
  const { inviteCode } = await createRonda(api, await api.createUser(), {
    description: 'Five friends, one thermos and a bench in the park.',
    topic: 'friends',
  });
  await app.openPath(`/invite?code=${inviteCode}`);
  await captureScreen('ronda-invite-link');
  await app.pressButton(t('common.close'));

  await app.selectTab(t('tabs.rondas'));
  await captureScreen('rondas-guest');
  await app.pressButton(t('common.search'));
  await app.fillField(t('rondas.search'), 'mate');
  await expect(app.getByRole('button', /^First Gourd/)).toBeHidden();
  await captureScreen('ronda-search');
  await app.pressButton(/^Mate in Barcelona/);
  await captureScreen('ronda-detail-guest');
});
