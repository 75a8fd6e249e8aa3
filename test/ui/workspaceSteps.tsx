import { fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';
import { pressByRole } from './pressByRole';
import { renderApp } from './renderApp';

const MM_PER_POINT = 5;
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 800, height: 600 } } };

/** Creates a project from the metric template, and returns the app's fake services. */
export async function openNewProject(services) {
  const appServices = await renderApp(services);
  await fireEventAsync.press((await screen.findAllByRole('button', { name: 'New' }))[0]);
  await pressByRole('button', 'Create project');
  await screen.findByLabelText('Drawing area');
  for (const viewport of screen.getAllByRole('img', { name: /^(Drawing area|3D view,)/ })) {
    await fireEventAsync(viewport, 'layout', LAYOUT_EVENT);
  }
  return appServices;
}

export async function chooseTool(groupName, toolName) {
  const palette = within(screen.getByLabelText('Tools'));
  await fireEventAsync.press(palette.getByRole('radio', { name: groupName }));
  await fireEventAsync.press(palette.getByRole('button', { name: toolName }));
}

export async function chooseType(typeName) {
  await pressByRole('combobox', 'Type');
  await pressByRole('menuitem', typeName);
  await screen.findByRole('combobox', { name: 'Type', value: { text: typeName } });
}

/** Taps each `[x, y]`, in view mm, with the stylus. */
export async function tapCanvas(...points) {
  const canvas = screen.getByLabelText('Drawing area');
  for (const [x, y] of points) {
    for (const phase of ['down', 'up']) {
      await fireEventAsync(canvas, 'pointerInput', {
        phase,
        kind: 'stylus',
        point: { x, y },
        mmPerPoint: MM_PER_POINT,
      });
    }
  }
}

export async function drawWalls(...points) {
  await chooseTool('Model', 'Wall');
  await tapCanvas(...points);
  await chooseTool('Model', 'Select');
}

export async function selectAt(point) {
  await chooseTool('Model', 'Select');
  await tapCanvas(point);
}

/** Jest's window is 750 points wide, so the properties are in a dialog. */
export function openProperties() {
  fireEvent.press(screen.getByRole('button', { name: 'Properties' }));
}
