import { isCeilingMounted } from '#features/elements/domain';
import { ComponentLibrary } from '#features/families';
import type { LibraryCategory } from '#features/families/domain';
import type { Id } from '#features/model/domain';
import { useLibraryEditor } from '#features/projects';
import { runAfterOverlayCloses } from '#shared/ui';
import { openView } from '../../application';
import { selectPlacementView } from '../../application/selectPlacementView';
import { useWorkspace } from '../../hooks/WorkspaceContext';

interface LibraryDialogProps {
  typeId?: Id | null;
  onClose: () => void;
}

export function LibraryDialog({
  typeId: initialTypeId,
  onClose,
}: LibraryDialogProps): React.JSX.Element {
  const { editor, store, tools } = useWorkspace();
  const { model } = editor;
  const libraryEditor = useLibraryEditor(model.getProject());

  function startPlacing(category: LibraryCategory, typeId: Id): void {
    const isOnCeiling = category === 'component' && isCeilingMounted({ typeId }, model);
    const currentView = model.getRecord('views', store.getState().drawingViewId);
    openView(store, model, selectPlacementView(model, currentView, category, isOnCeiling).id);
    // The tools receive the view when it has rendered.
    runAfterOverlayCloses(() => {
      tools.activateTool(category);
      tools.setDraftType(typeId);
    });
  }

  return (
    <ComponentLibrary
      editor={editor}
      libraryEditor={libraryEditor}
      initialTypeId={initialTypeId}
      onPlace={startPlacing}
      onClose={onClose}
    />
  );
}
