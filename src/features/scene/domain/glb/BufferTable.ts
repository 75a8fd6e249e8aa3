import { sumBy } from '#shared/domain/collections';

const FLOAT_COMPONENT_TYPE = 5126;
const ARRAY_BUFFER_TARGET = 34962;
const PNG_FIRST_BYTE = 0x89;
const ALIGNMENT_BYTES = 4;

/** Lays out vertex attributes and images in the one buffer of a GLB. */
export class BufferTable {
  readonly accessors: object[] = [];
  readonly bufferViews: object[] = [];
  readonly images: object[] = [];
  readonly arrays: ArrayBufferView[] = [];
  private readonly imageFiles: Uint8Array[] = [];
  private byteOffset = 0;

  /** Returns the index of the accessor, or undefined if there are no `arrays`. */
  addAttribute(arrays: Float32Array[], size: 2 | 3 | 4, range?: object): number | undefined {
    if (arrays.length === 0) {
      return undefined;
    }
    this.accessors.push({
      bufferView: this.addBufferView(arrays, ARRAY_BUFFER_TARGET),
      componentType: FLOAT_COMPONENT_TYPE,
      type: `VEC${size}`,
      count: sumBy(arrays, array => array.length) / size,
      ...range,
    });
    return this.accessors.length - 1;
  }

  /** Returns the index of the image. A JPEG or PNG `file` is stored once, however often it is added. */
  addImage(file: Uint8Array): number {
    if (!this.imageFiles.includes(file)) {
      const mimeType = file[0] === PNG_FIRST_BYTE ? 'image/png' : 'image/jpeg';
      this.images.push({ bufferView: this.addBufferView([file]), mimeType });
      this.imageFiles.push(file);
    }
    return this.imageFiles.indexOf(file);
  }

  private addBufferView(arrays: ArrayBufferView[], target?: number): number {
    const byteLength = sumBy(arrays, array => array.byteLength);
    const paddedLength = Math.ceil(byteLength / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
    this.bufferViews.push({ buffer: 0, byteOffset: this.byteOffset, byteLength, target });
    this.arrays.push(...arrays, new Uint8Array(paddedLength - byteLength));
    this.byteOffset += paddedLength;
    return this.bufferViews.length - 1;
  }
}
