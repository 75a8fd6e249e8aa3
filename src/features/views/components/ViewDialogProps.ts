import type { Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';

export interface ViewDialogProps {
  editor: Editor;
  /** The open view. */
  viewId: Id;
  onClose: () => void;
}
