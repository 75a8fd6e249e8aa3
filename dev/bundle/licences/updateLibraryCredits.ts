import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { LIBRARY_CREDITS_ASSET_PATH } from '#features/about/domain';
import { dependencies } from '../../../package.json';
import { listLibraryCredits } from './listLibraryCredits';

function listWorkerSources(projectRoot: string): string[] {
  const { metafile } = buildSync({
    absWorkingDir: projectRoot,
    entryPoints: ['converter/worker.ts'],
    bundle: true,
    write: false,
    metafile: true,
    loader: { '.wasm': 'empty' },
    logLevel: 'error',
  });
  return Object.keys(metafile.inputs).map(path => join(projectRoot, path));
}

/** A dependency can ship native code without a module in any bundle. */
function listDependencyDirectories(projectRoot: string): string[] {
  return Object.entries(dependencies)
    .filter(([, version]) => !version.startsWith('file:'))
    .map(([name]) => join(projectRoot, 'node_modules', name));
}

/** Rewrites the list of the About screen. Returns true if its content changed. */
export function updateLibraryCredits(projectRoot: string, bundleSources: string[]): boolean {
  const credits = listLibraryCredits([
    ...bundleSources,
    ...listWorkerSources(projectRoot),
    ...listDependencyDirectories(projectRoot),
  ]);
  const outputPath = join(projectRoot, 'assets', LIBRARY_CREDITS_ASSET_PATH);
  const previousJson = readFileSync(outputPath, 'utf8');
  const json = `${JSON.stringify(credits, undefined, 2)}\n`;
  writeFileSync(outputPath, json);
  return json !== previousJson;
}
