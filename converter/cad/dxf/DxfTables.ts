import {
  convertIndexedColour,
  convertTrueColour,
  LINE_WEIGHTS,
} from '#features/underlays/domain/flatten';
import type { SourceColour, SourceLayer, SourceLineType } from '#features/underlays/domain/flatten';
import type { Ring } from '#shared/domain/geometry';
import { createClipBoundary, FROZEN_LAYER_FLAG, resolveLayerColour } from '../sharedShapes';
import { DxfRecord } from './DxfRecord';

export function readColour(record: DxfRecord): SourceColour {
  const trueColour = record.getNumber(420, NaN);
  return Number.isInteger(trueColour)
    ? convertTrueColour(trueColour)
    : convertIndexedColour(Math.abs(Math.trunc(record.getNumber(62, 256))));
}

/** The table entries and objects of a file. */
export class DxfTables {
  private readonly recordsByName = new Map<string, DxfRecord>();
  private readonly recordsByHandle = new Map<string, DxfRecord>();
  private readonly filtersByInsertHandle = new Map<string, DxfRecord>();

  constructor(private readonly records: readonly DxfRecord[]) {
    for (const record of records) {
      this.recordsByName.set(`${record.type} ${record.getText(2).toUpperCase()}`, record);
      this.recordsByHandle.set(record.getText(5), record);
    }
    for (const filter of this.listRecords('SPATIAL_FILTER')) {
      // The filter is in a dictionary inside the extension dictionary of its block reference.
      const extensionDictionary = this.findOwner(this.findOwner(filter));
      if (extensionDictionary?.hasGroup(330)) {
        this.filtersByInsertHandle.set(extensionDictionary.getText(330), filter);
      }
    }
  }

  listLayers(): SourceLayer[] {
    return this.listRecords('LAYER').map(record => ({
      name: record.getText(2, '0'),
      isOff: record.getNumber(62) < 0,
      isFrozen: record.hasFlag(70, FROZEN_LAYER_FLAG),
      colour: resolveLayerColour(readColour(record)),
      lineType: record.getText(6, 'Continuous'),
      lineWeight: record.getNumber(370, LINE_WEIGHTS.default),
    }));
  }

  listLineTypes(): SourceLineType[] {
    return this.listRecords('LTYPE').map(record => ({
      name: record.getText(2),
      lengths: record.listNumbers(49),
    }));
  }

  /** Returns a record without groups if the table lacks `name`. */
  getStyle(type: 'STYLE' | 'DIMSTYLE', name: string): DxfRecord {
    return this.recordsByName.get(`${type} ${name.toUpperCase()}`) ?? new DxfRecord(type, []);
  }

  getBlockName(blockRecordHandle: string): string {
    return this.recordsByHandle.get(blockRecordHandle)?.getText(2) ?? '';
  }

  findClipBoundary(insertHandle: string): Ring | undefined {
    const filter = this.filtersByInsertHandle.get(insertHandle);
    if (!filter || filter.getNumber(71, 1) === 0) {
      return undefined;
    }
    // The record ends with two matrices of 3 by 4. The first maps the boundary into the block.
    const [a, c, , e, b, d, , f] = filter.listNumbers(40).slice(-24);
    return createClipBoundary(filter.listPoints(10), { a, b, c, d, e, f });
  }

  private listRecords(type: string): DxfRecord[] {
    return this.records.filter(record => record.type === type);
  }

  private findOwner(record: DxfRecord | undefined): DxfRecord | undefined {
    return record && this.recordsByHandle.get(record.getText(330));
  }
}
