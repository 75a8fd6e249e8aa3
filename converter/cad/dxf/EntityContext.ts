import type { DxfRecord } from './DxfRecord';
import type { DxfTables } from './DxfTables';

export interface EntityContext {
  /** The vertices of a POLYLINE or the attributes of an INSERT. */
  readonly children: readonly DxfRecord[];
  readonly tables: DxfTables;
  readonly isInBlock: boolean;
}
