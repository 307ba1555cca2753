// Fails unless both exported bundles are built from the production entry point alone.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const { join } = require('node:path');

const outputDirectory = process.argv[2];
const readJson = (path) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  assert.ok(sources.includes('/app/index.ts'), `The ${platform} bundle lacks app/index.ts.`);
  const devSources = sources.filter((source) => /^\/(bench|dev|test)\//.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none from bench/, dev/ or test/`);
}
