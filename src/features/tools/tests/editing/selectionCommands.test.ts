import { createTestDriver } from '#test/builders/createTestDriver';
import { addDoor } from '#test/builders/elements';
import { addWall } from '#test/builders/walls';

let driver, editor, wallId;

const pressCommandKey = key => driver.pressKey(key, { hasCommandModifier: true });

beforeEach(() => {
  driver = createTestDriver({ mmPerPoint: 10 });
  editor = driver.editor;
  wallId = addWall(editor, [1234, 567], [6234, 567], { height: 1100 });
  editor.setSelection([wallId]);
});

describe('paste', () => {
  it('puts the start of a copied wall at the tap', () => {
    pressCommandKey('c');
    pressCommandKey('v');

    driver.tapPoints([1250, 2570]);

    expect(driver.listBaseLines()[1]).toEqual([1234, 2567, 6234, 2567]);
  });

  it('snaps to the original position on another level', () => {
    pressCommandKey('c');
    driver.openView('plan-2');
    pressCommandKey('v');

    driver.tapPoints([1200, 600]);

    const [original, copy] = driver.listElements('wall');
    expect(copy).toMatchObject({ levelId: 'level-2', baseLine: original.baseLine });
  });

  it('puts a copied door into the tapped wall', () => {
    const [sourceId, targetId] = [8000, 12_000].map(x => addWall(editor, [x, 0], [x, 5000]));
    editor.setSelection([addDoor(editor, sourceId, 1000)]);
    pressCommandKey('c');
    pressCommandKey('v');

    driver.tapPoints([12_000, 3500]);

    expect(driver.listElements('door')[1].hostWallId).toBe(targetId);
  });

  it('says so if nothing was copied', () => {
    pressCommandKey('v');

    expect(driver.getState().promptKey).toBe('tools:prompts.emptyClipboard');
  });
});

it('starts the wall tool with the options of the selected wall', () => {
  driver.typeKeys('CS');

  expect(driver.getState()).toMatchObject({ toolId: 'wall', draft: { height: 1100 } });
});

it('asks the workspace for the levels to copy to', () => {
  driver.session.activateTool('copyToLevels');

  expect(driver.requests).toEqual([{ type: 'copyToLevels', ids: [wallId] }]);
});

it('deletes a wall that was pinned and unpinned', () => {
  driver.typeKeys('PNUPDE');

  expect(driver.listElements('wall')).toEqual([]);
});
