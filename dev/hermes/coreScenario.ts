import { drawView } from '#features/drawing/domain';
import { writeSvg } from '#features/export/domain';
import { serializeProjectFile } from '#features/model/domain';
import { EditorDriver } from '#features/tools/application';
import { listSortedViews } from '#features/workspace/domain';
import { completeJob } from '#shared/domain/job';
import { inspectModel } from '../cli/inspectModel';
import { createEmptyEditor, format, openEditor, text } from './hermesEnvironment';

/** Draws a 4 × 5 m room with a door through the tools, saves it, opens it, and draws every view. */
export function runCoreScenario(): { summary: object; drawings: string[] } {
  const editor = createEmptyEditor();
  const driver = new EditorDriver({
    editor,
    text,
    format,
    viewId: listSortedViews(editor.model)[0].id,
  });
  driver.typeKeys('WA');
  driver.runStep({ elementType: 'Generic 200' });
  driver.tapPoints([0, 0]);
  driver.sendPointer('hover', [1000, 0]);
  driver.typeKeys('4.2m');
  driver.pressKey('Enter');
  driver.tapPoints([4200, 5200], [0, 5200], [0, 0]);
  driver.typeKeys('DR');
  driver.tapPoints([2000, 50]);
  driver.typeKeys('RM');
  driver.tapPoints([2000, 2500]);

  const { document } = editor.store.getState();
  const { model } = openEditor(
    completeJob(serializeProjectFile({ document, revisionId: 'check' })),
  );
  return {
    summary: inspectModel(model),
    drawings: listSortedViews(model).map(view =>
      completeJob(writeSvg(completeJob(drawView(model, view, text)), view.name)),
    ),
  };
}
