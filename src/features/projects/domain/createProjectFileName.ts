import { createFileBaseName } from '#shared/domain/files';

const EXTENSION = '.lintel';

/** Returns a name that every file system accepts, and that differs from `existingFileNames`. */
export function createProjectFileName(
  projectName: string,
  existingFileNames: readonly string[],
): string {
  const baseName = createFileBaseName(projectName);
  const existingKeys = new Set(existingFileNames.map(getComparisonKey));
  let fileName = baseName + EXTENSION;
  for (let number = 2; existingKeys.has(getComparisonKey(fileName)); number++) {
    fileName = `${baseName} ${number}${EXTENSION}`;
  }
  return fileName;
}

export function isNamedAfterProject(fileName: string, projectName: string): boolean {
  return getComparisonKey(fileName) === getComparisonKey(createProjectFileName(projectName, []));
}

/** Some file systems ignore case and Unicode normalisation. */
function getComparisonKey(fileName: string): string {
  return fileName.normalize().toLowerCase();
}
