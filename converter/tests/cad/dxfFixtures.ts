import { decodeCadChunk, type CadBatch, type CadDrawing } from '#features/underlays/domain/cad';
import { sumBy } from '#shared/domain/collections';
import { getSignedArea, type PathVertex, type Ring } from '#shared/domain/geometry';
import { readCadFile } from '../../cad/readCadFile';

/** Each section is a list of records. A record is groups such as `0=LINE|10=0`. */
export interface DxfContent {
  readonly version?: string;
  readonly header?: readonly string[];
  readonly tables?: readonly string[];
  readonly blocks?: readonly string[];
  readonly entities?: readonly string[];
  readonly objects?: readonly string[];
}

export const UNIT_LINE = '0=LINE|10=0|20=0|11=1|21=0';

export function createDxfText({ version = 'AC1032', header = [], ...content }: DxfContent): string {
  const sections = {
    HEADER: [`9=$ACADVER|1=${version}`, ...header],
    TABLES: content.tables,
    BLOCKS: content.blocks,
    ENTITIES: content.entities,
    OBJECTS: content.objects,
  };
  return Object.entries(sections)
    .flatMap(([name, records = []]) => [`0=SECTION|2=${name}`, ...records, '0=ENDSEC'])
    .concat('0=EOF')
    .flatMap(record => record.split('|'))
    .map(group => `${group.replace('=', '\n')}\n`)
    .join('');
}

export function createBlock(
  name: string,
  entities: readonly string[],
  settings = '10=0|20=0',
): string {
  return [`0=BLOCK|2=${name}`, settings, ...entities, '0=ENDBLK'].join('|');
}

/** Returns a hatch loop from (`min`, `min`) to (`max`, `max`). */
export function createSquareLoop(min: number, max: number): string {
  return `92=2|72=0|73=1|93=4|10=${min}|20=${min}|10=${max}|20=${min}|10=${max}|20=${max}|10=${min}|20=${max}|97=0`;
}

export function readContent(content: DxfContent): CadDrawing {
  return readCadFile(Buffer.from(createDxfText(content)));
}

export function listBatches({ chunks }: CadDrawing): CadBatch[] {
  return chunks.flatMap(({ data }) => decodeCadChunk(data));
}

export function listPrimitives(drawing: CadDrawing): Omit<CadBatch, 'style'> {
  const batches = listBatches(drawing);
  return {
    paths: batches.flatMap(({ paths }) => paths),
    fills: batches.flatMap(({ fills }) => fills),
    texts: batches.flatMap(({ texts }) => texts),
  };
}

export function readEntities(...entities: string[]): Omit<CadBatch, 'style'> {
  return listPrimitives(readContent({ entities }));
}

/** Returns `x,y x,y`, rounded to three decimals. */
export function formatPoints(points: readonly PathVertex[]): string {
  return points.map(({ x, y }) => [x, y].map(value => Number(value.toFixed(3))).join()).join(' ');
}

export function sumRingAreas(rings: readonly Ring[]): number {
  return sumBy(rings, ring => Math.abs(getSignedArea(ring)));
}

export function matchRefusal(code: string, parameters: object = {}): Error {
  return expect.objectContaining({ code, parameters: expect.objectContaining(parameters) });
}
