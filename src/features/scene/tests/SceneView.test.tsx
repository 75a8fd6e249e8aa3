import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addWall } from '#test/builders/walls';
import { createFakeServices } from '#test/fakes/createFakeServices';
import { FakeDeviceInfo } from '#test/fakes/FakeDeviceInfo';
import { readGltf } from '#test/fakes/parseGlb';
import { renderWithProviders } from '#test/ui/renderWithProviders';
import { SceneView } from '..';
import { createSceneEditor, setRecordFields, VIEW_ID } from './createTestScene';

async function renderScene(services = createFakeServices()) {
  const editor = createSceneEditor();
  await renderWithProviders(<SceneView editor={editor} viewId={VIEW_ID} />, services);
  await screen.findByText('Draw a wall to see it in 3D');
  return { editor, ...services };
}

async function showRealisticWall(editor) {
  act(() => {
    setRecordFields(editor, 'views', VIEW_ID, { style: 'realistic' });
    addWall(editor, [0, 0], [5000, 0]);
  });
  await screen.findByLabelText('3D view, 1 element');
}

describe('SceneView', () => {
  it('tells screen readers how many elements it shows', async () => {
    const { editor } = await renderScene();

    addWall(editor, [0, 0], [5000, 0]);

    expect(await screen.findByLabelText('3D view, 1 element')).toBeOnTheScreen();
  });

  it('drops to shaded with a notice after a memory warning', async () => {
    const { editor, sceneRenderer, deviceInfo } = await renderScene();
    await showRealisticWall(editor);

    act(() => deviceInfo.sendMemoryWarning());

    expect(screen.getByText('Memory is low, so this view is shown shaded.')).toBeOnTheScreen();
    await waitFor(() => expect(readGltf(sceneRenderer.palette.glb).images).toBeUndefined());
  });

  it('loads no textures for a model that is too large for the device', async () => {
    const deviceInfo = Object.assign(new FakeDeviceInfo(), { totalMemoryBytes: 300_000 });
    const { editor, sceneRenderer } = await renderScene(createFakeServices({ deviceInfo }));

    await showRealisticWall(editor);

    expect(screen.getByText(/too large for textures/)).toBeOnTheScreen();
    expect(readGltf(sceneRenderer.palette.glb).images).toBeUndefined();
  });

  it('says what to do when the model does not fit in memory', async () => {
    const deviceInfo = Object.assign(new FakeDeviceInfo(), { totalMemoryBytes: 1000 });
    const { editor } = await renderScene(createFakeServices({ deviceInfo }));

    act(() => {
      addWall(editor, [0, 0], [5000, 0]);
    });

    expect(await screen.findByText(/Show one level, or select elements/)).toBeOnTheScreen();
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
