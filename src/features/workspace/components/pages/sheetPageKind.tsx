import { formatSheetName, sheetDefinition } from '#features/sheets/domain';
import type { Id } from '#features/model/domain';
import { NewSheetDialog, SheetEditor, SheetThumbnail } from '#features/sheets';
import { duplicateSheet } from '#features/sheets/application';
import { listSheets } from '#features/views/domain';
import { openPage, openView } from '../../application';
import { listSortedViews } from '../../domain';
import { useStylusDetection } from '../../hooks/useStylusDetection';
import { useLiveModel, useWorkspace } from '../../hooks/WorkspaceContext';
import { createPathIcon } from '../icons/createPathIcon';
import { VIEW_ICONS } from '../icons/viewIcons';
import type { PageKind } from './PageKind';
import { schedulePageKind } from './schedulePageKind';

function SheetPage({ pageId }: { pageId: Id }): React.ReactNode {
  const { editor, store } = useWorkspace();
  const model = useLiveModel();
  const handleStylusContact = useStylusDetection();
  const sheet = model.findRecord('sheets', pageId);
  const contents = [
    ...listSortedViews(model).map(({ id, name, kind }) => ({ id, name, icon: VIEW_ICONS[kind] })),
    ...schedulePageKind.listPages(model).map(page => ({ ...page, icon: schedulePageKind.icon })),
  ];
  return (
    sheet && (
      <SheetEditor
        editor={editor}
        sheet={sheet}
        contents={contents}
        onOpenContent={id =>
          model.findRecord('views', id) ? openView(store, model, id) : openPage(store, id)
        }
        onStylusContact={handleStylusContact}
        onClose={() => store.setState({ pageId: undefined })}
      />
    )
  );
}

export const sheetPageKind: PageKind = {
  table: 'sheets',
  labelKey: sheetDefinition.labelKey,
  addLabelKey: 'sheets:add',
  icon: createPathIcon('Sheet', 'M2 4h20v16H2zM13 20v-4h9M6 8h5v4H6z'),
  PageEditor: SheetPage,
  CreationDialog: NewSheetDialog,
  Thumbnail: ({ pageId }) => <SheetThumbnail sheetId={pageId} />,
  listPages: records =>
    listSheets(records).map(sheet => ({
      id: sheet.id,
      name: formatSheetName(sheet),
      detail: sheet.size,
    })),
  duplicatePage: duplicateSheet,
};
