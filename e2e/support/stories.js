import { createReadStream } from 'node:fs';
import path from 'node:path';

export function getScenePath(fileName) {
  return path.join(__dirname, '../../server/dev/demo/scenes', fileName);
}

export async function createStory(api, session, overrides) {
  const multipart = { file: createReadStream(getScenePath('mountain-lake.jpg')) };
  const media = await api.sendRequest('POST', '/media', { session, multipart });
  const data = { mediaId: media.id, audience: 'followers', ...overrides };
  return api.sendRequest('POST', '/stories', { session, data });
}
