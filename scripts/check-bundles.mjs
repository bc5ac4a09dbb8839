// Exports the Android and iOS bundles, and fails if they hold development or test code.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|test|bench|server)\/|node_modules\/(sql\.js|better-sqlite3|idb-keyval)\//;

const environment = { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' };

function findForbiddenSources(platform) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
  if (!sources.includes('/adapters/phone-services.ts')) {
    return [`The ${platform} source map does not list /adapters/phone-services.ts`];
  }
  return sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle holds ${source}`);
}

// The Hermes compiler has no Linux build for Arm.
const bytecodeOption = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(
  `npx expo export --platform android --platform ios --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeOption}`,
  { env: environment, stdio: 'inherit' },
);

const problems = ['android', 'ios'].flatMap(findForbiddenSources);
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
console.log('The bundles hold no development code.');
