// Fails if a production bundle in mobile/dist is too large, or contains a dev or test file.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'mobile/dist';
const MAX_BYTECODE_MEGABYTES = 5;
const MAX_ASSET_MEGABYTES = 1.5;
const NON_PRODUCTION_SOURCE = /(^|\/)(dev|test)\/|\.test\.js$/;

function readExportedJson(file) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, file), 'utf8'));
}

function checkSources(platform, bundle) {
  const { sources } = readExportedJson(`${bundle}.map`);
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  const violations = projectSources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (violations.length > 0) {
    throw new Error(`The ${platform} bundle contains ${violations.join(', ')}`);
  }
  console.log(`${platform}: ${projectSources.length} project files, none from dev/ or test/`);
}

function checkSize(label, files, maxMegabytes) {
  const sizes = [...new Set(files)].map((file) => statSync(path.join(EXPORT_DIRECTORY, file)).size);
  const megabytes = sizes.reduce((total, size) => total + size, 0) / 1_000_000;
  const message = `${label}: ${megabytes.toFixed(2)} MB, limit ${maxMegabytes} MB`;
  if (megabytes >= maxMegabytes) throw new Error(message);
  console.log(message);
}

const { fileMetadata } = readExportedJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const assetFiles = assets.map((asset) => asset.path);
  checkSources(platform, bundle);
  checkSize(`${platform} Hermes bytecode`, [bundle], MAX_BYTECODE_MEGABYTES);
  checkSize(`${platform} assets`, assetFiles, MAX_ASSET_MEGABYTES);
}
