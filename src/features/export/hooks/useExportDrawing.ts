import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useTextContext } from '#features/canvas';
import { drawView } from '#features/drawing/domain';
import type { Editor } from '#features/editor/application';
import type { Id, ModelReader, View } from '#features/model/domain';
import { startJob } from '#shared/application/jobs';
import type { DisplayList, TextContext } from '#shared/domain/display-list';
import type { Job } from '#shared/domain/job';
import { createPage, type Page } from '../domain';

export interface ExportDrawing {
  readonly title: string;
  readonly view: View;
  readonly displayList: DisplayList;
  readonly page: Page;
}

export type ExportDrawingState =
  | { readonly status: 'drawing'; readonly progress: number }
  | { readonly status: 'failed'; readonly error: unknown }
  | { readonly status: 'ready'; readonly drawing: ExportDrawing };

function* createExportDrawing(
  model: ModelReader,
  viewId: Id,
  text: TextContext,
): Job<ExportDrawing> {
  const view = model.getRecord('views', viewId);
  const displayList = yield* drawView(model, view, text);
  const title = `${model.getProject().name} - ${view.name}`;
  return { title, view, displayList, page: createPage(displayList) };
}

/** Draws the view in a job, and again if the document changes. Unmounting cancels the job. */
export function useExportDrawing(editor: Editor, viewId: Id): ExportDrawingState {
  const text = useTextContext();
  const document = useStore(editor.store, editorState => editorState.document);
  const [state, setState] = useState<ExportDrawingState>({ status: 'drawing', progress: 0 });

  useEffect(() => {
    const job = startJob(createExportDrawing(editor.model, viewId, text), {
      onProgress: progress => setState({ status: 'drawing', progress }),
    });
    job.outcome.then(
      outcome => !outcome.isCancelled && setState({ status: 'ready', drawing: outcome.value }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return job.cancel;
  }, [editor, document, viewId, text]);

  return state;
}
