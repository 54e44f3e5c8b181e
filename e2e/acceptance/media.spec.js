import { expect, test } from '../support/fixtures';
import { addPhoto } from '../support/media';

async function generatePng(page, width, height) {
  const dataUrl = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL(),
    { width, height },
  );
  return {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

test('A check-in photo is resized, survives a failed upload and opens full screen', async ({
  api,
  app,
  page,
  t,
}) => {
  const session = await api.createUser();
  await app.openVariant(await api.findVariant('Canarias', 'Serena'), session);
  await app.pressButton('Check in');
  await addPhoto(app, t, await generatePng(page, 2400, 1200));
  await page.route(
    '**/media',
    (route) => route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
    { times: 1 },
  );
  await app.pressButton('Check in');
  await app.pressButton('Retry');
  await app.pressButton('Done');

  await page.goto('/feed');
  await app.pressButton(/Photo by Ana Prueba/);
  await app.pressButton('View photo');

  await expect(app.getByRole('img', 'Photo')).toHaveJSProperty('naturalWidth', 1600);
});

test('A double tap zooms a full-screen photo', async ({ api, app, page }) => {
  await app.openPath('/feed', await api.logInDemoUser());
  await app.pressButton(/Photo by/);
  await app.pressButton('View photo');
  const photo = app.getByRole('img', 'Photo');
  await photo.waitFor();

  await page.mouse.dblclick(195, 400, { delay: 30 });

  await expect.poll(async () => (await photo.boundingBox()).width).toBe(975);
});
