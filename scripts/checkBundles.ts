// Bundles the app for both phones and proves that a release holds nothing from dev/.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_ONLY = /^(\/\.\.)*\/(dev|test|e2e|scripts|server)\/|\.fake\./;

/** The source files in each platform's bundle of the entry in this folder. */
function bundle(entryFolder: string): string[][] {
  const platforms = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  const options = `${platforms} ${bytecode} --source-maps --output-dir dist`;
  execSync(`npm run -s expo -- export ${options} ${entryFolder}`, {
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  return PLATFORMS.map((platform) => {
    const folder = join(entryFolder, 'dist/_expo/static/js', platform);
    const maps = readdirSync(folder).filter((file) => file.endsWith('.map'));
    return maps
      .flatMap((file) => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources as string[])
      .filter((source) => !source.includes('node_modules'));
  });
}

const holds = (sources: string[], file: string) => sources.some((source) => source.endsWith(file));

bundle('.').forEach((sources, index) => {
  assert(holds(sources, 'services/device/vault.ts'), 'The release lacks the device services');
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_ONLY.test(source)),
    [],
  );
  console.log(`${PLATFORMS[index]} release: ${sources.length} files of ours, none from dev/`);
});

bundle('dev/phone').forEach((sources, index) => {
  assert(holds(sources, 'services/device/vault.ts'), 'dev:phone lacks the device services');
  // Also shows that the check above can see a stand-in when there is one.
  assert(
    sources.some((source) => DEVELOPMENT_ONLY.test(source)),
    'dev:phone lacks its fake payment',
  );
  assert.deepEqual(
    sources.filter((source) => source.includes('/browser')),
    [],
  );
  console.log(`${PLATFORMS[index]} dev:phone: real device services, with payment faked`);
});
