import type DxfParser from 'dxf-parser';
import type { IEntity } from 'dxf-parser';
import { DxfRecord, type DxfGroup } from './DxfRecord';

type HandlerClass = Parameters<DxfParser['registerEntityHandler']>[0];
type Handler = InstanceType<HandlerClass>;
type Scanner = Parameters<Handler['parseEntity']>[0];

/** `children` are the vertices of a POLYLINE or the attributes of an INSERT. */
export type EntityReader = (record: DxfRecord, children: readonly DxfRecord[]) => object;

const CHILD_TYPES = new Map([
  ['POLYLINE', 'VERTEX'],
  ['INSERT', 'ATTRIB'],
]);

/**
 * Returns a dxf-parser handler that keeps every group. The library's own handlers lose normals,
 * weights and widths, and it drops a type that has no handler without counting it.
 */
export function createEntityHandler(type: string, readEntity: EntityReader): HandlerClass {
  return class {
    ForEntityName = type as Handler['ForEntityName'];

    parseEntity(scanner: Scanner): IEntity {
      const record = readRecord(scanner);
      const children: DxfRecord[] = [];
      while (scanner.lastReadGroup.value === CHILD_TYPES.get(type)) {
        children.push(readRecord(scanner));
      }
      if (scanner.lastReadGroup.value === 'SEQEND') {
        readRecord(scanner);
      }
      return readEntity(record, children) as IEntity;
    }
  };
}

/** Starts after a group with code 0, and stops after the next one. */
function readRecord(scanner: Scanner): DxfRecord {
  const type = String(scanner.lastReadGroup.value);
  const groups: DxfGroup[] = [];
  for (let group = scanner.next(); group.code !== 0; group = scanner.next()) {
    groups.push(group);
  }
  return new DxfRecord(type, groups);
}
