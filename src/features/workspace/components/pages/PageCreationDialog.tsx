import { openPage } from '../../application';
import { useWorkspace } from '../../hooks/WorkspaceContext';
import type { PageKind } from './PageKind';
import { PAGE_KINDS } from './pageKinds';

interface PageCreationDialogProps {
  table: PageKind['table'];
  onClose: () => void;
}

export function PageCreationDialog({ table, onClose }: PageCreationDialogProps): React.ReactNode {
  const { editor, store } = useWorkspace();
  const pageKind = PAGE_KINDS.find(kind => kind.table === table);
  return (
    pageKind && (
      <pageKind.CreationDialog
        editor={editor}
        onCreated={pageId => {
          onClose();
          openPage(store, pageId);
        }}
        onClose={onClose}
      />
    )
  );
}
