import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addWall } from '#test/builders/walls';
import { moveElevationOutside } from '../application';
import { createSectionView, isBuildingBeyondElevation } from '../domain';

/** The elevation looks north from y = -4000. */
function createEditorWithElevation({ wallStartY, ...fields }) {
  const editor = createTestEditor();
  addWall(editor, [0, wallStartY], [0, 5000]);
  const view = createSectionView({
    id: 'elevation',
    name: 'Street',
    kind: 'elevation',
    phaseId: editor.model.getRecord('views', 'plan-1').phaseId,
    sectionLine: [-4000, 16_000].map(x => ({ x, y: -4000 })),
    ...fields,
  });
  commitCommand(editor, ({ putRecord }) => putRecord('views', view));
  return { editor, getView: () => editor.model.getRecord('views', view.id) };
}

describe('isBuildingBeyondElevation', () => {
  it.each([
    ['a wall that passes the marker', { wallStartY: -6000 }, true],
    ['a wall in front of the marker', { wallStartY: -3000 }, false],
    [
      'a wall beside the ground line',
      { wallStartY: 0, groundLine: [2000, 9000].map(x => ({ x, y: 0 })) },
      true,
    ],
    ['an elevation with a far clip', { wallStartY: -6000, farClip: 3000 }, false],
  ])('handles %s', (_name, input, expected) => {
    const { editor, getView } = createEditorWithElevation(input);

    expect(isBuildingBeyondElevation(editor.model, getView())).toBe(expected);
  });
});

describe('moveElevationOutside', () => {
  it('puts the marker in front of the building', () => {
    const { editor, getView } = createEditorWithElevation({ wallStartY: -6000 });

    commitCommand(editor, moveElevationOutside('elevation'));

    expect(getView().sectionLine[0].y).toBeLessThan(-6000);
  });

  it('keeps a sloping ground line', () => {
    const groundLine = [
      { x: -4000, y: 0 },
      { x: 16_000, y: 900 },
    ];
    const { editor, getView } = createEditorWithElevation({ wallStartY: -6000, groundLine });

    commitCommand(editor, moveElevationOutside('elevation'));

    expect(getView().groundLine).toEqual(groundLine);
  });
});
