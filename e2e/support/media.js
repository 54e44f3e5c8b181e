import path from 'node:path';

const PHOTO_PATH = path.join(__dirname, '../../server/dev/demo/scenes/river-sunset.jpg');

/** Presses the button that opens the picker, and chooses `file` in the browser's file dialog. */
export async function chooseFile(app, buttonName, file = PHOTO_PATH) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(buttonName),
  ]);
  await fileChooser.setFiles(file);
}

export async function addPhoto(app, t, file) {
  await app.pressButton(t('media.addPhoto'));
  await chooseFile(app, t('media.chooseFromLibrary'), file);
  await app.getByRole('button', t('media.changePhoto')).waitFor();
}
