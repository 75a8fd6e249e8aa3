import { buildDatumGraphics } from '#features/datums/domain';
import { createPlanView, createSectionView } from '#features/views/domain';
import { calculateBounds2, EMPTY_BOUNDS, hasBoundsOverlap2 } from '#shared/domain/geometry';
import { createTestDocument } from '#test/builders/createTestDocument';
import { createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';

const PLAN = createPlanView({
  id: 'plan',
  name: 'Plan',
  phaseId: 'phase-new',
  kind: 'plan',
  levelId: 'level-1',
});
const SECTION = createSectionView({
  id: 'section',
  name: 'Section C',
  phaseId: 'phase-new',
  kind: 'section',
  sectionLine: [
    { x: 0, y: 2000 },
    { x: 8000, y: 2000 },
  ],
});

function createGridRecords([startX, startY], [endX, endY]) {
  const ends = { start: { x: startX, y: startY }, end: { x: endX, y: endY } };
  return { grids: [{ ...ends, id: 'grid', name: 'A', bubbles: 'topLeft', pinned: false }] };
}

function buildGraphicsById(view, records = {}) {
  const { model } = createTestEditor(createTestDocument(records));
  const graphics = buildDatumGraphics({
    model,
    view,
    text: createTestTextContext(),
    contentBounds: EMPTY_BOUNDS,
  });
  return Object.fromEntries(graphics.map(graphic => [graphic.recordId, graphic]));
}

function getHeadBounds(graphic) {
  return calculateBounds2(graphic.outline.regions[0][0]);
}

function listTexts(graphic) {
  return graphic.primitives.flatMap(primitive => primitive.text ?? []);
}

describe('datum graphics in a plan', () => {
  it.each([50, 200])('draws a 7 mm bubble above a vertical grid at 1:%i', scale => {
    const { grid } = buildGraphicsById({ ...PLAN, scale }, createGridRecords([0, 0], [0, 9000]));

    expect(getHeadBounds(grid).maxY).toBeCloseTo(9000 + 7 * scale);
  });

  it('ends a grid 6 mm beyond the crop box', () => {
    const cropBox = { minX: -1000, minY: 2000, maxX: 1000, maxY: 5000 };

    const { grid } = buildGraphicsById({ ...PLAN, cropBox }, createGridRecords([0, 0], [0, 9000]));

    expect(grid.outline.polylines[0].map(({ y }) => Math.round(y))).toEqual([5600, 1400]);
  });

  it('labels both heads of a section with its letter', () => {
    const { section } = buildGraphicsById(PLAN, { views: [SECTION] });

    expect(listTexts(section)).toEqual(['C', 'C']);
  });

  it('omits the marker of a view that is cropped to another storey', () => {
    const cropBox = { minX: 0, maxX: 8000, minY: 3000, maxY: 6000 };

    expect(buildGraphicsById(PLAN, { views: [{ ...SECTION, cropBox }] })).toEqual({});
  });
});

describe('datum graphics in a section', () => {
  it('labels a level with its signed elevation and its name', () => {
    expect(listTexts(buildGraphicsById(SECTION)['level-2'])).toEqual(['+3000', 'Level 2']);
  });

  it('separates the heads of levels that are 150 mm apart', () => {
    const levels = [{ id: 'slab', name: 'Slab', elevation: -150, order: 2, pinned: false }];

    const graphics = buildGraphicsById(SECTION, { levels });

    expect(
      hasBoundsOverlap2(getHeadBounds(graphics.slab), getHeadBounds(graphics['level-1'])),
    ).toBe(false);
  });

  it('shows an oblique grid where the section cuts it', () => {
    const { grid } = buildGraphicsById(SECTION, createGridRecords([1000, 0], [5000, 8000]));

    expect(grid.snapCandidates[0].curve.start.x).toBeCloseTo(2000);
  });

  it('omits a grid that is parallel to the section', () => {
    expect(
      buildGraphicsById(SECTION, createGridRecords([0, 4000], [9000, 4000])).grid,
    ).toBeUndefined();
  });
});
