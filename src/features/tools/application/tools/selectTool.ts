import { getToleranceMm } from '../../domain';
import type { ToolBehaviour } from '../Tool';

export const SELECT_TOOL: ToolBehaviour = {
  shouldKeepSelection: true,
  start: ({ editor, view, sendRequest }) => ({
    sendEvent: event => {
      if (event.type === 'cancel') {
        editor.setSelection([]);
      }
      if (event.type === 'up' && !event.pointer.isDrag) {
        const [id] = view.pickRecords(event.pointer.point, getToleranceMm('pick', event.pointer));
        if (
          editor.store.getState().selectedIds.includes(id) &&
          editor.model.findRecord('views', id)
        ) {
          sendRequest({ type: 'openView', viewId: id });
        } else {
          editor.setSelection(id ? [id] : []);
        }
      }
    },
    getPresentation: () => ({
      promptKey: 'tools:prompts.select',
      canCancel: editor.store.getState().selectedIds.length > 0,
    }),
  }),
};
