import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'papaparse';
import type { LibraryCredit } from '#features/about/domain';

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice|copyright)/i;

/** Read from the licence files of packages whose manifest has no `license`. */
const UNDECLARED_LICENCES: Record<string, string> = { suncalc: 'BSD-2-Clause' };

interface PackageManifest {
  readonly name: string;
  readonly license?: string;
  readonly author?: string | { readonly name: string };
}

type NativeLibrary = Record<'name' | 'licence' | 'copyrightHolder' | 'sourceUrl', string>;

function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), 'utf8');
}

function createStandardText(licence: string, copyrightHolder: string): string {
  const text = readText(__dirname, 'texts', `${licence}.txt`);
  return copyrightHolder ? `Copyright © ${copyrightHolder}\n\n${text}` : text;
}

function readPackageCredit(directory: string): LibraryCredit {
  const manifest: PackageManifest = JSON.parse(readText(directory, 'package.json'));
  const { name, author = `The ${name} authors` } = manifest;
  const licence = manifest.license ?? UNDECLARED_LICENCES[name];
  if (!licence) {
    throw new Error(`${directory} declares no licence: add it to UNDECLARED_LICENCES`);
  }
  const packagedText = readdirSync(directory)
    .filter(fileName => LICENCE_FILE_PATTERN.test(fileName))
    .map(fileName => readText(directory, fileName))
    .join('\n\n');
  const authorName = typeof author === 'string' ? author : author.name;
  return {
    name,
    licence,
    sourceUrl: `https://www.npmjs.com/package/${name}`,
    text: packagedText || createStandardText(licence, authorName),
  };
}

/** Prebuilt binaries, CocoaPods and Gradle bring these in, so no package manifest lists them. */
function listNativeCredits(): LibraryCredit[] {
  const csv = readText(__dirname, 'nativeLibraries.csv');
  const { data } = parse<NativeLibrary>(csv, { header: true, skipEmptyLines: true });
  return data.map(({ name, licence, sourceUrl, copyrightHolder }) => ({
    name,
    licence,
    sourceUrl,
    text: createStandardText(licence, copyrightHolder),
  }));
}

/** Credits the native libraries, and once each package that contains one of `shippedPaths`. */
export function listLibraryCredits(shippedPaths: readonly string[]): LibraryCredit[] {
  const directories = shippedPaths.flatMap(path => PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0] ?? []);
  const packageCredits = [...new Set(directories)].sort().map(readPackageCredit);
  const creditsByName = new Map(packageCredits.map(credit => [credit.name, credit]));
  return [...creditsByName.values(), ...listNativeCredits()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}
