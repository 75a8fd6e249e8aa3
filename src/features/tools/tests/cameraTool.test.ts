import { setParameter } from '#features/editor/application';
import { createTestDriver } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';

function placeCamera() {
  const driver = createTestDriver({ shortcut: 'VC', viewId: 'plan-2' });
  driver.tapPoints([1000, 1000], [5000, 1000]);
  const getView = () =>
    driver.editor.model.listRecords('views').find(({ kind }) => kind === 'camera');
  return { driver, editor: driver.editor, getView };
}

describe('a camera in plan', () => {
  it('stands at eye height above the level of the plan', () => {
    const { getView } = placeCamera();

    expect(getView().camera).toMatchObject({
      eye: { x: 1000, y: 1000, z: 3000 + 1600 },
      target: { x: 5000, y: 1000, z: 3000 + 1600 },
    });
  });

  it('is selected by its marker', () => {
    const { driver, editor, getView } = placeCamera();

    driver.typeKeys('MD');
    driver.tapPoints([700, 1000]);

    expect(editor.store.getState().selectedIds).toEqual([getView().id]);
  });

  it('is aimed by the handle of its target', () => {
    const { driver, editor, getView } = placeCamera();
    driver.typeKeys('MD');
    editor.setSelection([getView().id]);

    driver.dragThrough([
      [5000, 1000],
      [5000, 2000],
      [5000, 3000],
    ]);

    expect(getView().camera.target).toEqual({ x: 5000, y: 3000, z: 4600 });
  });

  it('measures its eye height from its level', () => {
    const { editor, getView } = placeCamera();

    commitCommand(editor, setParameter([getView().id], 'eyeHeight', 1200));

    expect(getView().camera.eye.z).toBe(3000 + 1200);
  });

  it('refuses a field of view of 180°', () => {
    const { editor, getView } = placeCamera();

    const result = editor.runTransaction(setParameter([getView().id], 'fov', 180));

    expect(result).toMatchObject({ isSuccess: false, error: { code: 'invalidFov' } });
  });
});
