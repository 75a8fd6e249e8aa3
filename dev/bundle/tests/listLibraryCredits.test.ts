import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listLibraryCredits } from '../licences/listLibraryCredits';

const PACKAGE_NAME = '@scope/inner';

let projectRoot;
let packageDirectory;

beforeEach(() => {
  projectRoot = mkdtempSync(join(tmpdir(), 'credits-'));
  packageDirectory = join(projectRoot, 'node_modules/outer/node_modules', PACKAGE_NAME);
  mkdirSync(packageDirectory, { recursive: true });
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

function listPackageCredits(license) {
  const manifest = { name: PACKAGE_NAME, license };
  writeFileSync(join(packageDirectory, 'package.json'), JSON.stringify(manifest));
  const shippedPaths = ['index.js', 'lib/parse.js'].map(path => join(packageDirectory, path));
  return listLibraryCredits(shippedPaths).filter(({ name }) => name === PACKAGE_NAME);
}

it('credits a nested package once, with its own licence file', () => {
  writeFileSync(join(packageDirectory, 'LICENSE.md'), 'Packaged text');

  expect(listPackageCredits('MIT')).toMatchObject([{ licence: 'MIT', text: 'Packaged text' }]);
});

it('uses the standard text for a package without a licence file', () => {
  expect(listPackageCredits('MIT')[0].text).toContain('Permission is hereby granted');
});

it('fails for a package whose licence has no text', () => {
  expect(() => listPackageCredits('GPL-3.0')).toThrow('GPL-3.0.txt');
});
