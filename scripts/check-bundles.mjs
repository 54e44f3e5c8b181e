// Fails if a production bundle in mobile/dist contains a file from dev/ or from the tests.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const NON_PRODUCTION_SOURCE = /(^|\/)(dev|test)\/|\.test\.js$/;

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join('mobile/dist/_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8'));
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  const violations = projectSources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (violations.length > 0) {
    throw new Error(`The ${platform} bundle contains ${violations.join(', ')}`);
  }
  console.log(`${platform}: ${projectSources.length} project files, none from dev/ or test/`);
}
