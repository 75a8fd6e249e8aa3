import type { FamilyType, RecordReader } from '#features/model/domain';
import { createRegion, expandBounds2, getBoundsCorners } from '#shared/domain/geometry';
import type { Bounds2, Region } from '#shared/domain/geometry';
import { getBuilderName, getTypeNumber } from '../../family';
import type { Span } from '../../wall/cells';

/** A prism of a panel: `region` in the plane of the cell, and z across it from its centre. */
interface PanelPart extends Span {
  readonly slot: string;
  readonly region: Region;
}

type PanelBuilder = (cell: Bounds2, getLength: (name: string) => number) => PanelPart[];

/** A wider door has two leaves. */
const MAXIMUM_LEAF_WIDTH_MM = 1300;

const LEAF_GAP_MM = 3;
const DOOR_GLASS_THICKNESS_MM = 12;
const PULL_BAR = { width: 30, bottom: 750, top: 1550, projection: 55 };

const PANEL_BUILDERS = {
  glassPanel: (cell, getLength) => [
    createPart('glass', [getBoundsCorners(cell)], getLength('thickness')),
  ],
  solidPanel: (cell, getLength) => [
    createPart('body', [getBoundsCorners(cell)], getLength('thickness')),
  ],
  doorPanel: (cell, getLength) =>
    listDoorLeaves(cell).flatMap((leaf, leafIndex) => buildLeafParts(leaf, leafIndex, getLength)),
  emptyPanel: () => [],
} satisfies Record<string, PanelBuilder>;

export type PanelKind = keyof typeof PANEL_BUILDERS;

export function getPanelKind(type: FamilyType, records: RecordReader): PanelKind {
  return getBuilderName(type, records, PANEL_BUILDERS);
}

export function buildPanelParts(
  type: FamilyType,
  records: RecordReader,
  cell: Bounds2,
): PanelPart[] {
  return PANEL_BUILDERS[getPanelKind(type, records)](cell, name =>
    getTypeNumber(type, records, name),
  );
}

/** The first leaf is hinged at `minX`, and a second one at `maxX`. */
export function listDoorLeaves(cell: Bounds2): Bounds2[] {
  const centreX = (cell.minX + cell.maxX) / 2;
  return cell.maxX - cell.minX > MAXIMUM_LEAF_WIDTH_MM
    ? [
        { ...cell, maxX: centreX },
        { ...cell, minX: centreX },
      ]
    : [cell];
}

function createPart(slot: string, region: Region, thickness: number): PanelPart {
  return { slot, region, minZ: -thickness / 2, maxZ: thickness / 2 };
}

function buildLeafParts(
  opening: Bounds2,
  leafIndex: number,
  getLength: (name: string) => number,
): PanelPart[] {
  const thickness = getLength('thickness');
  const frameWidth = getLength('frameWidth');
  const leaf = expandBounds2(opening, -LEAF_GAP_MM);
  const pane = expandBounds2(leaf, -frameWidth);
  if (pane.maxX <= pane.minX || pane.maxY <= leaf.minY + PULL_BAR.top) {
    return [createPart('frame', [getBoundsCorners(leaf)], thickness)];
  }
  const minX = (leafIndex === 0 ? pane.maxX : leaf.minX) + (frameWidth - PULL_BAR.width) / 2;
  const pullBar = getBoundsCorners({
    minX,
    maxX: minX + PULL_BAR.width,
    minY: leaf.minY + PULL_BAR.bottom,
    maxY: leaf.minY + PULL_BAR.top,
  });
  return [
    createPart('frame', createRegion(getBoundsCorners(leaf), [getBoundsCorners(pane)]), thickness),
    createPart('glass', [getBoundsCorners(pane)], Math.min(thickness, DOOR_GLASS_THICKNESS_MM)),
    ...[thickness / 2, -thickness / 2 - PULL_BAR.projection].map(minZ => ({
      slot: 'hardware',
      region: [pullBar],
      minZ,
      maxZ: minZ + PULL_BAR.projection,
    })),
  ];
}
