// Exports the production iOS and Android bundles, and fails if they hold development code or an
// unexpected font.
const { execFileSync } = require('node:child_process');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|test)\/|^\/src\/.*__tests__/;
const EXPECTED_FONTS = ['Feather', 'Inter_400Regular', 'Inter_500Medium', 'Inter_600SemiBold'];

function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function exportBundles() {
  const options = '--platform ios --platform android --no-bytecode --source-maps --dump-assetmap';
  execFileSync('npx', ['expo', 'export', ...options.split(' '), '--output-dir', OUTPUT_DIRECTORY], {
    env: { ...process.env, API_BASE_URL: 'https://api.example.com' },
    stdio: 'inherit',
  });
}

function findSourceProblems(platform) {
  const { bundle } = readExportedJson('metadata.json').fileMetadata[platform];
  const { sources } = readExportedJson(`${bundle}.map`);
  // Without this, a change in the format of the paths would make the check below pass silently.
  if (!sources.includes('/src/App.tsx')) return [`The ${platform} bundle lacks /src/App.tsx.`];
  return sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle holds ${source}.`);
}

function findFontProblems() {
  return Object.values(readExportedJson('assetmap.json'))
    .filter((asset) => ['ttf', 'otf'].includes(asset.type) && !EXPECTED_FONTS.includes(asset.name))
    .map((asset) => `The bundles hold the unexpected font ${asset.name}.`);
}

exportBundles();
const problems = [...['ios', 'android'].flatMap(findSourceProblems), ...findFontProblems()];
if (problems.length > 0) throw new Error(problems.join('\n'));
