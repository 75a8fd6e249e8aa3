import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { findForbiddenSources } from './findForbiddenSources';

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

function checkSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const forbiddenSources = findForbiddenSources(PROJECT_ROOT, sources);
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} has forbidden sources:\n${forbiddenSources.join('\n')}`);
  }
}

/** Uses the options of the Xcode and Gradle release builds. */
function buildBundle(platform: string): void {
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
  checkSources(sourceMapPath);
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

// Not in parallel: NativeWind empties every platform's stylesheet when a process loads it.
for (const platform of ['ios', 'android']) {
  buildBundle(platform);
  runReactNative('codegen', {
    platform,
    outputPath: join(OUTPUT_DIRECTORY, `${platform}-codegen`),
  });
}
