const FALLBACK_BASE_NAME = 'Lintel';

/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAXIMUM_CODE_POINT_COUNT = 56;

// eslint-disable-next-line no-control-regex -- File names cannot contain control characters.
const FORBIDDEN_CHARACTER_PATTERN = /[\x00-\x1F\x7F\s"*/:<>?\\|]+/g;

/** Cloud drives refuse the names that Windows reserves for devices. */
const RESERVED_NAME_PATTERN = /^(aux|con|nul|prn|com\d|lpt\d)$/i;

/** Converts `title` to a file name, without an extension, that every file system accepts. */
export function createFileBaseName(title: string): string {
  const baseName = Array.from(title.replace(FORBIDDEN_CHARACTER_PATTERN, ' '))
    .slice(0, MAXIMUM_CODE_POINT_COUNT)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return RESERVED_NAME_PATTERN.test(baseName) ? `${baseName}_` : baseName || FALLBACK_BASE_NAME;
}
