import { convertToRadians, WORLD_FRAME, type Point3, type Vector3 } from '#shared/domain/geometry';
import { decodeEscapes } from '../decodeEscapes';
import { hasFlag } from '../hasFlag';

export interface DxfGroup {
  readonly code: number;
  readonly value: string | number | boolean;
}

/** The groups of one entity, table entry or object, or of a part of one. */
export class DxfRecord {
  constructor(
    readonly type: string,
    readonly groups: readonly DxfGroup[],
  ) {}

  hasGroup(code: number): boolean {
    return this.findValue(code) !== undefined;
  }

  getNumber(code: number, defaultValue = 0): number {
    return Number(this.findValue(code) ?? defaultValue);
  }

  /** Converts from degrees to radians. */
  getAngle(code: number): number {
    return convertToRadians(this.getNumber(code));
  }

  hasFlag(code: number, flag: number): boolean {
    return hasFlag(this.getNumber(code), flag);
  }

  getText(code: number, defaultValue = ''): string {
    return decodeEscapes(String(this.findValue(code) ?? '')) || defaultValue;
  }

  /** `xCode` is the code of x. Those of y and z are 10 and 20 higher. */
  getPoint(xCode: number, defaultPoint = WORLD_FRAME.origin): Point3 {
    return {
      x: this.getNumber(xCode, defaultPoint.x),
      y: this.getNumber(xCode + 10, defaultPoint.y),
      z: this.getNumber(xCode + 20, defaultPoint.z),
    };
  }

  getNormal(xCode = 210): Vector3 {
    return this.getPoint(xCode, WORLD_FRAME.zAxis);
  }

  listValues(code: number): DxfGroup['value'][] {
    return this.groups.filter(group => group.code === code).map(group => group.value);
  }

  listNumbers(code: number): number[] {
    return this.listValues(code).map(Number);
  }

  listPoints(xCode: number): Point3[] {
    return this.listParts(xCode).map(part => part.getPoint(xCode));
  }

  /** Returns a record for each group with `startCode`, which reaches to the next such group. */
  listParts(startCode: number): DxfRecord[] {
    const parts: DxfGroup[][] = [];
    for (const group of this.groups) {
      if (group.code === startCode) {
        parts.push([]);
      }
      parts[parts.length - 1]?.push(group);
    }
    return parts.map(groups => new DxfRecord(this.type, groups));
  }

  /** Splits before the first group with `code`. Without one, the second record is empty. */
  splitAt(code: number): [DxfRecord, DxfRecord] {
    const foundIndex = this.groups.findIndex(group => group.code === code);
    const index = foundIndex < 0 ? this.groups.length : foundIndex;
    return [
      new DxfRecord(this.type, this.groups.slice(0, index)),
      new DxfRecord(this.type, this.groups.slice(index)),
    ];
  }

  private findValue(code: number): DxfGroup['value'] | undefined {
    return this.groups.find(group => group.code === code)?.value;
  }
}
