import { ENUM, IFC4 } from 'web-ifc';

export const MAXIMUM_LABEL_LENGTH = 255;

export function createLabel(text: string | undefined): IFC4.IfcLabel | undefined {
  return text === undefined
    ? undefined
    : new IFC4.IfcLabel(Array.from(text).slice(0, MAXIMUM_LABEL_LENGTH).join(''));
}

export function createReal(value: number): IFC4.IfcReal {
  // web-ifc would write `nan`, which no parser accepts.
  if (!Number.isFinite(value)) {
    throw new Error(`value must be finite, received ${value}`);
  }
  return new IFC4.IfcReal(value);
}

export function createEnum(value: string | undefined): object | undefined {
  return value === undefined ? undefined : { type: ENUM, value };
}
