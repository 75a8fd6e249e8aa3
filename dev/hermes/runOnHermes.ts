import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const BINARY_DIRECTORY = join(
  dirname(require.resolve('hermes-engine-cli/package.json')),
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
);

/** React Native defines `console`, and XState reads it when it loads. The bare VM has only `print`. */
const CONSOLE_SOURCE = 'var console = { log: print, warn: print, error: print };';

/** The limit that React Native sets. */
const HEAP_LIMIT_FLAG = '-gc-max-heap=3GiB';

function bundleScript(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    format: 'iife',
    target: 'es2020',
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  // This VM has no classes, and its closures over `let` in loops capture the wrong value.
  const result = transformSync(outputFiles[0].text, {
    filename: 'bundle.js',
    configFile: false,
    compact: false,
    presets: [
      [
        'module:@react-native/babel-preset',
        { unstable_transformProfile: 'default', enableBabelRuntime: false, dev: false },
      ],
    ],
  });
  return result?.code ?? '';
}

/** Runs `entryPath` on the Hermes VM with the global `scriptInput`, and returns what it prints. */
export function runOnHermes(entryPath: string, scriptInput: unknown = null): string {
  const directory = mkdtempSync(join(tmpdir(), 'lintel-hermes-'));
  const sourcePath = join(directory, 'script.js');
  const bytecodePath = join(directory, 'script.hbc');
  try {
    writeFileSync(
      sourcePath,
      `${CONSOLE_SOURCE}\nvar scriptInput = ${JSON.stringify(scriptInput)};\n${bundleScript(entryPath)}`,
    );
    execFileSync(join(BINARY_DIRECTORY, 'hermesc'), [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecodePath,
      sourcePath,
    ]);
    return execFileSync(join(BINARY_DIRECTORY, 'hermes'), [HEAP_LIMIT_FLAG, bytecodePath], {
      encoding: 'utf8',
      maxBuffer: Infinity,
    });
  } finally {
    rmSync(directory, { recursive: true });
  }
}
