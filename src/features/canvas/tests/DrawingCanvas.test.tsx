import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { createStore } from 'zustand';
import { DrawingCanvas } from '#features/canvas';
import { createTestDisplayList, createTestRectangle } from '#test/builders/displayLists';
import { renderWithProviders } from '#test/ui/renderWithProviders';

const SAVED_VIEWPORT = { centreX: 0, centreY: 0, mmPerPoint: 3 };

/** The drawing is 10 m wide, and the canvas has 1000 points between its margins. */
async function renderCanvas(props) {
  const onZoomChange = jest.fn();
  await renderWithProviders(
    <DrawingCanvas
      viewKey="plan"
      displayList={createTestDisplayList([createTestRectangle(10_000, 4000)])}
      overlayStore={createStore(() => ({ overlay: [] }))}
      isStylusOnly={false}
      onPointerInput={jest.fn()}
      onZoomChange={onZoomChange}
      {...props}
    />,
  );
  await act(async () =>
    fireEvent(screen.getByLabelText('Drawing area'), 'layout', {
      nativeEvent: { layout: { width: 1032, height: 800 } },
    }),
  );
  return onZoomChange;
}

describe('DrawingCanvas', () => {
  it('fits a view that has no saved viewport', async () => {
    expect(await renderCanvas({})).toHaveBeenLastCalledWith(10);
  });

  it('restores the saved viewport of its view', async () => {
    const savedViewports = new Map([['plan', SAVED_VIEWPORT]]);

    expect(await renderCanvas({ savedViewports })).toHaveBeenLastCalledWith(3);
  });

  it('saves the fitted viewport on zoomToFit', async () => {
    const ref = createRef();
    const savedViewports = new Map([['plan', SAVED_VIEWPORT]]);
    await renderCanvas({ ref, savedViewports });

    await act(async () => ref.current.zoomToFit());

    expect(savedViewports.get('plan')).toEqual({ centreX: 5000, centreY: 2000, mmPerPoint: 10 });
  });
});
