import { relative, sep } from 'node:path';

const FORBIDDEN_PATH_PATTERNS = [
  /^(converter|dev|test)\//,
  /^src\/.*\/tests\//,
  /node_modules\/(web-ifc|dxf-parser|@node-projects\/acad-ts|react-native-web)\//,
  // Metro does not remove unused exports, so this index brings in every icon.
  /\/lucide-react-native\.m?js$/,
];

/** Returns the `sourcePaths` that a release must not contain, relative to `projectRoot`. */
export function findForbiddenSources(
  projectRoot: string,
  sourcePaths: readonly string[],
): string[] {
  return sourcePaths
    .map(path => relative(projectRoot, path).replaceAll(sep, '/'))
    .filter(path => FORBIDDEN_PATH_PATTERNS.some(pattern => pattern.test(path)));
}
