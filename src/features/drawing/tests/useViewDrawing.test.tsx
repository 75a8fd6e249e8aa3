import { act, renderHook } from '@testing-library/react-native';
import { addWall, createEditorWithWall } from '#test/builders/walls';
import { installFakeTimers } from '#test/fakes/installFakeTimers';
import { useViewDrawing } from '../hooks/useViewDrawing';
import { TEXT } from './drawTestScene';
import { listContours } from './measureDrawing';

beforeEach(() => installFakeTimers());
afterEach(() => jest.useRealTimers());

function finishJobs() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function renderPlan() {
  const { editor } = createEditorWithWall();
  const hook = renderHook(
    ({ viewId }) => useViewDrawing({ model: editor.model, viewId, text: TEXT }),
    {
      initialProps: { viewId: 'plan-1' },
    },
  );
  await finishJobs();
  return { editor, ...hook };
}

describe('useViewDrawing', () => {
  it('keeps the old drawing until the new one is ready', async () => {
    const { editor, result } = await renderPlan();

    addWall(editor, [0, 2000], [5000, 2000]);

    expect(listContours(result.current.displayList, 'cutFill')).toHaveLength(1);
    await finishJobs();
    expect(listContours(result.current.displayList, 'cutFill')).toHaveLength(2);
  });

  it('does not show the drawing of the previous view', async () => {
    const { result, rerender } = await renderPlan();

    rerender({ viewId: 'plan-2' });

    expect(result.current).toMatchObject({ displayList: undefined, isDrawing: true });
  });

  it('keeps the old drawing after a redraw is cancelled', async () => {
    const { editor, result } = await renderPlan();
    addWall(editor, [0, 2000], [5000, 2000]);

    act(() => result.current.cancelDrawing());
    await finishJobs();

    expect(listContours(result.current.displayList, 'cutFill')).toHaveLength(1);
  });

  it('completes a cancelled redraw when it is resumed', async () => {
    const { editor, result } = await renderPlan();
    addWall(editor, [0, 2000], [5000, 2000]);
    act(() => result.current.cancelDrawing());

    act(() => result.current.resumeDrawing());
    await finishJobs();

    expect(listContours(result.current.displayList, 'cutFill')).toHaveLength(2);
  });

  it('does no work after it is unmounted', async () => {
    const { editor, unmount } = await renderPlan();
    unmount();

    addWall(editor, [0, 2000], [5000, 2000]);
    const derive = jest.spyOn(editor.model, 'derive');
    await finishJobs();

    expect(derive).not.toHaveBeenCalled();
  });
});
