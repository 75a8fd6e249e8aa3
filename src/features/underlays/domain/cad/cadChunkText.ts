import type { Bounds2, PathVertex } from '#shared/domain/geometry';
import type { CadBatch, CadStyle } from './CadDrawing';

/**
 * Integer x and y differences, each from the previous vertex of the chunk. A path with arcs has a
 * bulge after each pair, and is wrapped in an object.
 */
type EncodedPath = number[] | { arcs: number[] };

type EncodedText = [text: string, position: EncodedPath, size: number, rotation: number];

interface EncodedChunk {
  readonly stepsPerUnit: number;
  readonly batches: readonly {
    readonly style: CadStyle;
    readonly paths: readonly EncodedPath[];
    readonly fills: readonly (readonly EncodedPath[])[];
    readonly texts: readonly EncodedText[];
  }[];
}

const BULGE_DIGIT_COUNT = 12;
const TEXT_DIGIT_COUNT = 6;

/** Returns two lines of JSON: `bounds`, then `batches` rounded to 1 / `stepsPerUnit`. */
export function encodeCadChunk(
  batches: readonly CadBatch[],
  { minX, minY, maxX, maxY }: Bounds2,
  stepsPerUnit: number,
): string {
  const encodePath = createPathEncoder(stepsPerUnit);
  const chunk: EncodedChunk = {
    stepsPerUnit,
    batches: batches.map(({ style, paths, fills, texts }) => ({
      style,
      paths: paths.map(encodePath),
      fills: fills.map(rings => rings.map(encodePath)),
      texts: texts.map(({ text, position, size, rotation }) => [
        text,
        encodePath([position]),
        roundToDigits(size, TEXT_DIGIT_COUNT),
        roundToDigits(rotation, TEXT_DIGIT_COUNT),
      ]),
    })),
  };
  return `${JSON.stringify({ minX, minY, maxX, maxY })}\n${JSON.stringify(chunk)}`;
}

/** Reads only the first line of `data`. */
export function readCadChunkBounds(data: string): Bounds2 {
  return JSON.parse(data.slice(0, data.indexOf('\n')));
}

/** Throws if `data` is not from `encodeCadChunk`. */
export function decodeCadChunk(data: string): CadBatch[] {
  const { stepsPerUnit, batches }: EncodedChunk = JSON.parse(data.slice(data.indexOf('\n')));
  const decodePath = createPathDecoder(stepsPerUnit);
  return batches.map(({ style, paths, fills, texts }) => ({
    style,
    paths: paths.map(decodePath),
    fills: fills.map(rings => rings.map(decodePath)),
    texts: texts.map(([text, position, size, rotation]) => ({
      text,
      position: decodePath(position)[0],
      size,
      rotation,
    })),
  }));
}

function createPathEncoder(stepsPerUnit: number): (path: readonly PathVertex[]) => EncodedPath {
  let previousX = 0;
  let previousY = 0;
  return path => {
    const hasArcs = path.some(({ bulge }) => bulge);
    const values: number[] = [];
    for (const vertex of path) {
      const x = Math.round(vertex.x * stepsPerUnit);
      const y = Math.round(vertex.y * stepsPerUnit);
      values.push(x - previousX, y - previousY);
      if (hasArcs) {
        values.push(roundToDigits(vertex.bulge ?? 0, BULGE_DIGIT_COUNT));
      }
      previousX = x;
      previousY = y;
    }
    return hasArcs ? { arcs: values } : values;
  };
}

function createPathDecoder(stepsPerUnit: number): (path: EncodedPath) => PathVertex[] {
  let xSteps = 0;
  let ySteps = 0;
  return path => {
    const hasArcs = !Array.isArray(path);
    const values = hasArcs ? path.arcs : path;
    const vertices: PathVertex[] = [];
    for (let index = 0; index < values.length; index += hasArcs ? 3 : 2) {
      xSteps += values[index];
      ySteps += values[index + 1];
      const x = xSteps / stepsPerUnit;
      const y = ySteps / stepsPerUnit;
      const bulge = hasArcs ? values[index + 2] : 0;
      vertices.push(bulge === 0 ? { x, y } : { x, y, bulge });
    }
    return vertices;
  };
}

function roundToDigits(value: number, digitCount: number): number {
  return Number(value.toPrecision(digitCount));
}
