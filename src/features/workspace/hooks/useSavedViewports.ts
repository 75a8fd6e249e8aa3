import { useEffect, useState } from 'react';
import type { Viewport } from '#features/canvas/domain';
import type { Id, RecordReader } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import { useWorkspace } from './WorkspaceContext';

/** Returns the viewports by view id. A plan without one takes that of the plan that it replaces. */
export function useSavedViewports(): Map<string, Viewport> {
  const { editor, store } = useWorkspace();
  const [viewports] = useState(() => new Map<string, Viewport>());
  useEffect(
    () =>
      store.subscribe(({ drawingViewId: viewId }, { drawingViewId: previousViewId }) => {
        const viewport = viewports.get(previousViewId);
        if (
          viewport &&
          !viewports.has(viewId) &&
          canShareViewport(editor.model, [viewId, previousViewId])
        ) {
          viewports.set(viewId, viewport);
        }
      }),
    [editor, store, viewports],
  );
  return viewports;
}

function canShareViewport(records: RecordReader, viewIds: readonly Id[]): boolean {
  const views = viewIds.map(id => records.findRecord('views', id));
  return views.every(view => view && isPlanView(view) && view.scale === views[0]?.scale);
}
