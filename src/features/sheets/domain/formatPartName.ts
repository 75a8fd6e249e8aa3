import type { Translate } from '#shared/domain/display-list';

/** Returns a name such as "A-101 (2/3)", or `name` itself for the only part. */
export function formatPartName(
  name: string,
  { index, count }: { index: number; count: number },
  translate: Translate,
): string {
  return count > 1 ? translate('sheets:partName', { name, number: index + 1, total: count }) : name;
}
