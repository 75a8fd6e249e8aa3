import type { PageKind } from './PageKind';
import { schedulePageKind } from './schedulePageKind';
import { sheetPageKind } from './sheetPageKind';

/** In the order of the browser panel. */
export const PAGE_KINDS: readonly PageKind[] = [schedulePageKind, sheetPageKind];
