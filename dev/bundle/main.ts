import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { findForbiddenSources } from './findForbiddenSources';
import { updateLibraryCredits } from './licences/updateLibraryCredits';

const PROJECT_ROOT = resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = join(PROJECT_ROOT, 'build', 'bundle');

const HERMESC_PATH = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runReactNative(command: string, options: Record<string, string>): void {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync('npx', ['react-native', command, ...optionArguments], {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkSources(platform: string, sources: readonly string[]): void {
  const forbiddenSources = findForbiddenSources(PROJECT_ROOT, sources);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle has forbidden sources:\n${forbiddenSources.join('\n')}`,
    );
  }
}

/** Uses the options of the Xcode and Gradle release builds. Returns the paths of the sources. */
function buildBundle(platform: string): string[] {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': join(OUTPUT_DIRECTORY, `${platform}-assets`),
  });
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  checkSources(platform, sources);
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`);
  return sources;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const bundleSources: string[] = [];
// Not in parallel: NativeWind empties every platform's stylesheet when a process loads it.
for (const platform of ['ios', 'android']) {
  bundleSources.push(...buildBundle(platform));
  runReactNative('codegen', {
    platform,
    outputPath: join(OUTPUT_DIRECTORY, `${platform}-codegen`),
  });
}

if (updateLibraryCredits(PROJECT_ROOT, bundleSources)) {
  throw new Error(
    'The shipped libraries changed. Review and commit the update of assets/licenses.',
  );
}
