const EXTENSION = '.lintel';
const FALLBACK_BASE_NAME = 'Lintel';

/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAXIMUM_CODE_POINT_COUNT = 56;

// eslint-disable-next-line no-control-regex -- File names cannot contain control characters.
const FORBIDDEN_CHARACTER_PATTERN = /[\x00-\x1F\x7F\s"*/:<>?\\|]+/g;

/** Cloud drives refuse the names that Windows reserves for devices. */
const RESERVED_NAME_PATTERN = /^(aux|con|nul|prn|com\d|lpt\d)$/i;

/** Returns a name that every file system accepts, and that differs from `existingFileNames`. */
export function createProjectFileName(
  projectName: string,
  existingFileNames: readonly string[],
): string {
  const baseName = createBaseName(projectName);
  const existingKeys = new Set(existingFileNames.map(getComparisonKey));
  let fileName = baseName + EXTENSION;
  for (let number = 2; existingKeys.has(getComparisonKey(fileName)); number++) {
    fileName = `${baseName} ${number}${EXTENSION}`;
  }
  return fileName;
}

function createBaseName(projectName: string): string {
  const baseName = Array.from(projectName.replace(FORBIDDEN_CHARACTER_PATTERN, ' '))
    .slice(0, MAXIMUM_CODE_POINT_COUNT)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return RESERVED_NAME_PATTERN.test(baseName) ? `${baseName}_` : baseName || FALLBACK_BASE_NAME;
}

/** Some file systems ignore case and Unicode normalisation. */
function getComparisonKey(fileName: string): string {
  return fileName.normalize().toLowerCase();
}
