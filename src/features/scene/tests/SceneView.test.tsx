import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { addWall } from '#test/builders/walls';
import { renderWithProviders } from '#test/ui/renderWithProviders';
import { SceneView } from '..';
import { createSceneEditor, VIEW_ID } from './createTestScene';

async function renderScene(props = {}) {
  const editor = createSceneEditor();
  const { sceneRenderer } = await renderWithProviders(
    <SceneView editor={editor} viewId={VIEW_ID} {...props} />,
  );
  await screen.findByText('Draw a wall to see it in 3D');
  return { editor, sceneRenderer };
}

describe('SceneView', () => {
  it('tells screen readers how many elements it shows', async () => {
    const { editor } = await renderScene();

    addWall(editor, [0, 0], [5000, 0]);

    expect(await screen.findByLabelText('3D view, 1 element')).toBeOnTheScreen();
  });

  it('reports the camera after zoom to fit', async () => {
    const ref = createRef();
    const onCameraChange = jest.fn();
    await renderScene({ ref, onCameraChange });

    act(() => ref.current.zoomToFit());

    await waitFor(() => expect(onCameraChange).toHaveBeenCalledWith(ref.current.getCamera()));
  });

  it('can be restarted after the renderer fails', async () => {
    const { editor, sceneRenderer } = await renderScene();
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(sceneRenderer, 'applyUpdate').mockRejectedValueOnce(new Error('disk is full'));
    addWall(editor, [0, 0], [5000, 0]);

    fireEvent.press(await screen.findByRole('button', { name: 'Restart 3D view' }));

    expect(await screen.findByLabelText('3D view, 1 element')).toBeOnTheScreen();
  });
});
