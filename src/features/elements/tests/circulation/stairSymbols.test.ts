import { getBoundsCorners } from '#shared/domain/geometry';
import { addStair, STRAIGHT_PATH } from '#test/builders/circulation';
import { createTestEditor } from '#test/builders/createTestEditor';
import { addSlab } from '#test/builders/elements';
import { buildPlanSymbol } from '../buildPlanSymbol';

/** Returns the numbers of the risers of a stair along the x axis that are drawn across its whole width. */
function listDrawnRisers(editor, id, kind, cutElevation) {
  const primitives = buildPlanSymbol(editor, id, { kind, cutElevation });
  const listNumbers = isDashed =>
    primitives
      .filter(({ stroke }) => Boolean(stroke.dashes) === isDashed)
      .flatMap(({ contours }) => contours)
      .filter(([start, end]) => Math.abs(end.y - start.y) === 1000)
      .map(([start]) => Math.round(start.x / 260) + 1);
  return { solid: listNumbers(false), dashed: listNumbers(true) };
}

describe('stair symbol', () => {
  it('is solid below the break line and dashed above it in the lower plan', () => {
    const editor = createTestEditor();

    expect(listDrawnRisers(editor, addStair(editor, STRAIGHT_PATH), 'plan', 1200)).toEqual({
      solid: [1, 2, 3, 4, 5],
      dashed: [8, 9, 10, 11, 12, 13, 14, 15, 16, 17],
    });
  });

  it('is solid throughout in the upper plan', () => {
    const editor = createTestEditor();

    expect(
      listDrawnRisers(editor, addStair(editor, STRAIGHT_PATH), 'plan', 4200).solid,
    ).toHaveLength(17);
  });

  it('is solid above the break line in the ceiling plan', () => {
    const editor = createTestEditor();

    expect(
      listDrawnRisers(editor, addStair(editor, STRAIGHT_PATH), 'ceilingPlan', 2300).solid,
    ).toEqual([14, 15, 16, 17]);
  });

  it('is hidden in the upper plan by the next stair, as far as its break line', () => {
    const editor = createTestEditor();
    addStair(
      editor,
      [
        [-100, 0],
        [4000, 0],
      ],
      { levelId: 'level-2' },
    );

    const id = addStair(editor, STRAIGHT_PATH);

    expect(listDrawnRisers(editor, id, 'plan', 4200).solid[0]).toBe(8);
  });

  it('is hidden in the upper plan by a floor that it does not cut', () => {
    const editor = createTestEditor();
    addSlab(editor, [getBoundsCorners({ minX: -1000, minY: -1000, maxX: 3500, maxY: 1000 })], {
      levelId: 'level-2',
    });

    const id = addStair(editor, STRAIGHT_PATH, { hasOpening: false });

    expect(listDrawnRisers(editor, id, 'plan', 4200).solid).toEqual([15, 16, 17]);
  });
});
