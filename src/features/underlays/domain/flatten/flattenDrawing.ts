import { findMaximumBy, sumBy } from '#shared/domain/collections';
import type { RuleError } from '#shared/domain/errors';
import { createCadFileError, type CadDrawing } from '../cad';
import { BlockTable } from './BlockTable';
import type { CadSource, SourceEntity } from './CadSource';
import { EntityFlattener } from './EntityFlattener';
import { findMainBounds } from './output/findMainBounds';
import { mergePrimitiveBounds, type FlatPrimitive } from './output/FlatPrimitive';
import { writeChunks } from './output/writeChunks';
import { StyleTable } from './StyleTable';

/** By the value of $INSUNITS. A microscopic or astronomical unit counts as not stated. */
const MM_PER_UNIT: Record<number, number | undefined> = {
  1: 25.4,
  2: 304.8,
  3: 1_609_344,
  4: 1,
  5: 10,
  6: 1000,
  7: 1_000_000,
  10: 914.4,
  14: 100,
  21: 1_200_000 / 3937,
};

/** Flattens model space or, if that has nothing to draw, the layout with the most entities. */
export function flattenDrawing(source: CadSource): CadDrawing {
  const blocks = new BlockTable(source.blocks);
  const styles = new StyleTable(source);
  const flattener = new EntityFlattener(blocks, styles);
  const { primitives } = flattener;

  function addSpace(entities: readonly SourceEntity[]): void {
    blocks.checkExpansion(entities);
    flattener.addEntities(entities);
  }

  source.unreadTypes?.forEach(type => flattener.countSkipped(type, 'invalid'));
  addSpace(source.modelSpace);
  const isPaperSpace = primitives.length === 0;
  if (isPaperSpace && source.isDamaged) {
    throw createCadFileError('damaged', 'a checksum does not match, and model space is empty');
  }
  const layout = isPaperSpace ? (findMaximumBy(source.layouts, ({ length }) => length) ?? []) : [];
  addSpace(layout);
  if (primitives.length === 0) {
    throw createNothingToDrawError(flattener);
  }

  const layers = styles.listLayers();
  const { mainBounds, outlierCount } = findMainBounds(
    filterOrKeepAll(primitives, ({ style }) => layers[style.layerIndex].visible),
  );
  return {
    format: source.format,
    mmPerUnit: MM_PER_UNIT[source.unitCode] ?? null,
    layers,
    bounds: mergePrimitiveBounds(
      filterOrKeepAll(primitives, ({ figure }) => figure.kind !== 'text'),
    ),
    mainBounds,
    primitiveCount: primitives.length,
    chunks: writeChunks(primitives, mainBounds),
    report: {
      ...flattener.getOmissions(),
      denseHatchCount: primitives.filter(({ figure }) => figure.kind === 'fill' && figure.isPattern)
        .length,
      outlierCount,
      paperSpaceEntityCount: sumBy(source.layouts, ({ length }) => length) - layout.length,
      isPaperSpace,
      isDamaged: source.isDamaged,
    },
  };
}

function filterOrKeepAll(
  primitives: readonly FlatPrimitive[],
  isMatch: (primitive: FlatPrimitive) => boolean,
): readonly FlatPrimitive[] {
  return primitives.some(isMatch) ? primitives.filter(isMatch) : primitives;
}

function createNothingToDrawError(flattener: EntityFlattener): RuleError {
  const { skipped, externalReferences } = flattener.getOmissions();
  const message = 'the drawing has no primitives';
  if (externalReferences.length > 0) {
    const names = externalReferences.join(', ');
    return createCadFileError('onlyExternalReferences', message, { names });
  }
  const entities = skipped.map(({ entityType, count }) => `${entityType} (${count})`).join(', ');
  return createCadFileError(entities ? 'onlySkippedEntities' : 'nothingToDraw', message, {
    entities,
  });
}
