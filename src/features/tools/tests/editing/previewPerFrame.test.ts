import { createViewDrawing } from '#features/drawing/application';
import { createToolSession } from '#features/tools/application';
import { NUMBER_SEPARATORS } from '#shared/i18n';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { createEditorWithWall } from '#test/builders/walls';

it('previews a drag once a frame, at its latest position', () => {
  const { editor, wallId } = createEditorWithWall();
  const text = createTestTextContext();
  const frameCallbacks = [];
  const session = createToolSession({
    editor,
    environment: {
      mmPerPoint: 10,
      text,
      format: { units: 'mm', ...NUMBER_SEPARATORS.en },
      settings: { snapping: true, disabledSnapKinds: [] },
    },
    requestFrame: callback => frameCallbacks.push(callback),
  });
  const sendPointer = (phase, y) =>
    session.handlePointer({ phase, kind: 'stylus', point: { x: 3000, y }, mmPerPoint: 10 });
  session.setView(createViewDrawing({ model: editor.model, viewId: 'plan-1', text }).context);
  editor.setSelection([wallId]);
  sendPointer('down', 0);
  const distances = [];
  session.store.subscribe(({ values }) => distances.push(values[0].value));

  [500, 1000, 1500].forEach(y => sendPointer('move', y));
  frameCallbacks.forEach(callback => callback());

  expect(distances).toEqual([1500]);
});
