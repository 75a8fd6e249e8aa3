import DxfParser, { type IBlock, type IDxf, type IEntity } from 'dxf-parser';
import { checkPrimitiveCount } from '#features/underlays/domain/flatten';
import type { CadSource, SourceBlock, SourceEntity } from '#features/underlays/domain/flatten';
import { WORLD_FRAME } from '#shared/domain/geometry';
import { decodeEscapes } from '../decodeEscapes';
import { hasFlag } from '../hasFlag';
import { EXTERNAL_BLOCK_FLAG } from '../sharedShapes';
import { createEntityHandler, type EntityReader } from './createEntityHandler';
import { DxfTables } from './DxfTables';
import { readEntity, type DxfEntity } from './readEntity';
import type { SectionText } from './SectionText';
import { splitSections } from './splitSections';

export function readDxf(bytes: Uint8Array, onProgress: (progress: number) => void): CadSource {
  const sections = splitSections(bytes);
  checkPrimitiveCount(sections.entities.entityCount);
  const tables = new DxfTables(sections.records);
  const totalCount = sections.blocks.entityCount + sections.entities.entityCount;
  let readCount = 0;

  function createReader(isInBlock: boolean): EntityReader {
    return (record, children) => {
      readCount++;
      onProgress(Math.min(1, readCount / totalCount));
      return readEntity(record, { children, tables, isInBlock });
    };
  }

  const header = new DxfParser().parseSync(sections.header.getText())?.header ?? {};
  const blocks = Object.values(parseSection(sections.blocks, createReader(true))?.blocks ?? {}).map(
    convertBlock,
  );
  const entities = listEntities(parseSection(sections.entities, createReader(false))?.entities);
  const listSpaces = (namePattern: RegExp): (readonly SourceEntity[])[] =>
    blocks.filter(({ name }) => namePattern.test(name)).map(block => block.entities);
  return {
    format: 'dxf',
    unitCode: Number(header.$INSUNITS ?? 0),
    lineTypeScale: Number(header.$LTSCALE ?? 1),
    layers: tables.listLayers(),
    lineTypes: tables.listLineTypes(),
    blocks,
    modelSpace: [
      entities.filter(entity => !entity.isInPaperSpace),
      ...listSpaces(/^[*$]Model_Space$/i),
    ].flat(),
    // ENTITIES has only the active layout. The others are blocks.
    layouts: [entities.filter(entity => entity.isInPaperSpace), ...listSpaces(/^[*$]Paper_Space/i)],
  };
}

function parseSection(section: SectionText, readRecord: EntityReader): IDxf | null {
  const parser = new DxfParser();
  section.entityTypes.forEach(type =>
    parser.registerEntityHandler(createEntityHandler(type, readRecord)),
  );
  return parser.parseSync(section.getText());
}

function convertBlock({ name, position, type, entities }: IBlock): SourceBlock {
  return {
    name: decodeEscapes(name),
    basePoint: { ...WORLD_FRAME.origin, ...position },
    isExternal: hasFlag(type, EXTERNAL_BLOCK_FLAG),
    entities: listEntities(entities),
  };
}

/** dxf-parser returns whatever its handlers return. */
function listEntities(entities: readonly IEntity[] = []): DxfEntity[] {
  return (entities as unknown as DxfEntity[]).filter(({ type }) => type !== 'VIEWPORT');
}
