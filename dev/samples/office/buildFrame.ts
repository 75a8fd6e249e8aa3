import {
  createBeam,
  createColumnsAtGrids,
  createFooting,
  createRebar,
} from '#features/elements/application';
import type { Id, Rebar } from '#features/model/domain';
import type { StoreyBuilder } from '#features/projects/application';
import { GRID_XS, GRID_YS, GROUND_SLAB_THICKNESS } from './officeLayout';

/** From the ground floor to the top of every footing, below the reach of frost. */
const FOOTING_DEPTH = 800;

interface Frame {
  readonly columnIds: readonly Id[];
  readonly beamIds: readonly Id[];
}

export function buildFrame(storey: StoreyBuilder, gridIds: readonly Id[]): Frame {
  const { levelId } = storey;
  const typeId = storey.getTypeId('Concrete column 400 × 400');
  const chains = [
    ...GRID_YS.map(y => GRID_XS.map(x => ({ x, y }))),
    ...GRID_XS.map(x => GRID_YS.map(y => ({ x, y }))),
  ];
  return {
    columnIds: storey.runCommand(createColumnsAtGrids({ levelId, typeId, gridIds })),
    beamIds: chains.flatMap(points =>
      points
        .slice(1)
        .map((end, index) =>
          storey.runCommand(createBeam({ levelId, baseLine: [points[index], end] })),
        ),
    ),
  };
}

/** Returns the ids of the pads, in the order of `columnIds`. */
export function buildFootings(
  storey: StoreyBuilder,
  columnIds: readonly Id[],
  wallIds: readonly Id[],
): Id[] {
  const addFooting = (hostId: Id, typeName: string, stemHeight: number): Id =>
    storey.runCommand(createFooting({ hostId, typeId: storey.getTypeId(typeName), stemHeight }));
  wallIds.forEach(id =>
    addFooting(id, 'Strip footing 900 × 500', FOOTING_DEPTH - GROUND_SLAB_THICKNESS),
  );
  return columnIds.map(id => addFooting(id, 'Pad footing 1800 × 1800', FOOTING_DEPTH));
}

/** Reinforces the members of one frame, which a section shows in detail. */
export function reinforceFrame(
  storey: StoreyBuilder,
  { columnIds, beamIds }: Frame,
  padIds: readonly Id[],
): void {
  const addBars = (hostId: Id, typeName: string, fields: Partial<Rebar>): Id =>
    storey.runCommand(createRebar({ hostId, typeId: storey.getTypeId(typeName), ...fields }));
  [...columnIds, ...beamIds].forEach(id => addBars(id, 'Bar Ø10', { shape: 'stirrup' }));
  columnIds.forEach(id => addBars(id, 'Bar Ø20', { count: 8 }));
  beamIds.forEach(id => addBars(id, 'Bar Ø20', { count: 3 }));
  padIds.forEach(id => addBars(id, 'Bar Ø16', { shape: 'mat', faces: 'bottom', cover: 50 }));
}
