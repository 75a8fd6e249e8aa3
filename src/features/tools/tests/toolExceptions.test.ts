import { createViewDrawing } from '#features/drawing/application';
import { RECORD_DEFINITIONS } from '#features/projects/domain';
import { createToolSession } from '#features/tools/application';
import { NUMBER_SEPARATORS } from '#shared/i18n';
import { createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';

const defect = new TypeError('injected defect');

let editor;
let view;
let session;
let onError;

beforeEach(() => {
  const text = createTestTextContext();
  editor = createTestEditor();
  onError = jest.fn();
  session = createToolSession({
    editor,
    environment: {
      mmPerPoint: 10,
      text,
      format: { units: 'mm', ...NUMBER_SEPARATORS.en },
      settings: { snapping: true, disabledSnapKinds: [] },
    },
    onError,
  });
  view = createViewDrawing({ model: editor.model, viewId: 'plan-1', text }).context;
  session.setView(view);
  session.activateTool('wall');
});

afterEach(() => jest.restoreAllMocks());

function dragWall(y) {
  Object.entries({ down: 0, move: 4000, up: 4000 }).forEach(([phase, x]) =>
    session.handlePointer({ phase, kind: 'stylus', point: { x, y }, mmPerPoint: 10 }),
  );
}

describe.each([
  ['a command', () => jest.spyOn(RECORD_DEFINITIONS.elements.wall, 'validate')],
  ['snapping', () => jest.spyOn(view, 'getSnapCandidates')],
])('an exception in %s', (_, createSpy) => {
  beforeEach(() => {
    const spy = createSpy().mockImplementation(() => {
      throw defect;
    });
    dragWall(0);
    spy.mockRestore();
  });

  it('is reported', () => {
    expect(onError).toHaveBeenCalledWith(defect);
  });

  it('leaves the tool usable', () => {
    dragWall(2000);

    expect(editor.model.listRecords('elements')).toHaveLength(1);
  });
});
