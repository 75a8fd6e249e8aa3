import type { PageKind } from './PageKind';

/** In the order of the browser panel. */
export const PAGE_KINDS: readonly PageKind[] = [];
