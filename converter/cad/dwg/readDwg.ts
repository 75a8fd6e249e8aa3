import { DwgReader, NotificationType, ObjectType, Viewport } from '@node-projects/acad-ts';
import type { BlockRecord, CadDocument, Layer } from '@node-projects/acad-ts';
import type { CadSource, SourceBlock, SourceLayer } from '#features/underlays/domain/flatten';
import { checkVersion } from '../cadVersions';
import { decodeEscapes } from '../decodeEscapes';
import { hasFlag } from '../hasFlag';
import { EXTERNAL_BLOCK_FLAG, FROZEN_LAYER_FLAG, resolveLayerColour } from '../sharedShapes';
import { checkDwgLength } from './checkDwgLength';
import { convertColour, convertEntity } from './convertEntity';

/** acad-ts reports each object twice but no total, so the file's size stands in for that. */
const BYTES_PER_PROGRESS_EVENT = 100;

const DAMAGE_MESSAGE_PATTERN = /^(Checksum mismatch|Invalid section sentinel)/;
const NON_GRAPHICAL_TYPE_PATTERN = /^VP_ENT_HDR|^XRECORD|^DICTIONARY|^ACSH_|^ACDB|STYLE$/;

export function readDwg(
  bytes: Uint8Array,
  version: string,
  onProgress: (progress: number) => void,
): CadSource {
  checkVersion('dwg', version);
  checkDwgLength(bytes, version);
  const { document, messages } = readDocument(bytes, onProgress);
  const blocks = Array.from(document.blockRecords ?? [], convertBlock);
  return {
    format: 'dwg',
    unitCode: document.header?.insUnits ?? 0,
    lineTypeScale: document.header?.lineTypeScale ?? 1,
    layers: Array.from(document.layers ?? [], convertLayer),
    lineTypes: Array.from(document.lineTypes ?? [], ({ name, segments }) => ({
      name,
      lengths: segments.map(segment => segment.length),
    })),
    blocks,
    modelSpace: blocks.find(({ name }) => /^\*Model_Space$/i.test(name))?.entities ?? [],
    layouts: blocks.filter(({ name }) => /^\*Paper_Space/i.test(name)).map(block => block.entities),
    unreadTypes: messages
      .flatMap(message => findUnreadType(message) ?? [])
      .filter(type => !NON_GRAPHICAL_TYPE_PATTERN.test(type)),
    isDamaged: messages.some(message => DAMAGE_MESSAGE_PATTERN.test(message)),
  };
}

function readDocument(
  bytes: Uint8Array,
  onProgress: (progress: number) => void,
): { document: CadDocument; messages: string[] } {
  const messages: string[] = [];
  const reader = new DwgReader(
    new Uint8Array(bytes).buffer,
    (_sender, { message, notificationType }) => {
      if (notificationType === NotificationType.Error || DAMAGE_MESSAGE_PATTERN.test(message)) {
        messages.push(message);
      }
    },
  );
  let eventCount = 0;
  reader.onProgress = () => {
    eventCount++;
    onProgress(eventCount / (eventCount + bytes.length / BYTES_PER_PROGRESS_EVENT));
  };
  reader.configuration.keepUnknownEntities = true;
  reader.configuration.ignoreProxyGraphics = false;
  reader.configuration.readSummaryInfo = false;
  return { document: reader.read(), messages };
}

/** The message is the only trace of an object that acad-ts fails to read. */
function findUnreadType(message: string): string | undefined {
  const type = /^Could not read (\w+)/.exec(message)?.[1];
  return Number(type) === ObjectType.SOLID3D ? '3DSOLID' : (ObjectType[Number(type)] ?? type);
}

function convertLayer(layer: Layer): SourceLayer {
  return {
    name: decodeEscapes(layer.name),
    isOff: !layer.isOn,
    isFrozen: hasFlag(layer.layerFlags, FROZEN_LAYER_FLAG),
    colour: resolveLayerColour(convertColour(layer.color)),
    lineType: layer.lineType?.name ?? 'Continuous',
    lineWeight: layer.lineWeight,
  };
}

function convertBlock({ name, blockEntity, entities }: BlockRecord): SourceBlock {
  return {
    name,
    basePoint: blockEntity.basePoint,
    isExternal: hasFlag(blockEntity.flags, EXTERNAL_BLOCK_FLAG),
    entities: Array.from(entities)
      .filter(entity => !(entity instanceof Viewport))
      .map(entity => convertEntity(entity, { isInBlock: !/^\*(Model|Paper)_Space/i.test(name) })),
  };
}
