import { useTranslation } from 'react-i18next';
import { TextDialog } from '#features/annotations';
import { useCommandRunner } from '#features/editor';
import { DatumEditorDialog } from '#features/datums';
import { ExportDialog } from '#features/export';
import { MaterialBrowserDialog } from '#features/materials';
import { DesignOptionsDialog, PhasesDialog, ViewSettingsDialog } from '#features/views';
import { renameView } from '#features/views/application';
import { NameDialog } from '#shared/ui';
import { getActiveViewId } from '../../application';
import { useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';
import { PageCreationDialog } from '../pages/PageCreationDialog';
import { PropertiesDialog } from '../properties/PropertiesDialog';
import { CopyToLevelsDialog } from './CopyToLevelsDialog';
import { DeleteDialog } from './DeleteDialog';
import { ExistingEditDialog } from './ExistingEditDialog';
import { HelpDialog } from './HelpDialog';
import { ImportIfcDialog } from './ImportIfcDialog';
import { ImportUnderlayDialog } from './ImportUnderlayDialog';
import { LibraryDialog } from './LibraryDialog';
import { ProjectSettingsDialog } from './ProjectSettingsDialog';
import { ScanDialog } from './ScanDialog';
import { SelectionFilterDialog } from './SelectionFilterDialog';
import { SelectionMenu } from './SelectionMenu';

export function WorkspaceDialogs(): React.JSX.Element | null {
  const { t } = useTranslation();
  const { editor, store } = useWorkspace();
  const { runCommand } = useCommandRunner(editor);
  const dialog = useWorkspaceState(state => state.dialog);
  const viewId = useWorkspaceState(getActiveViewId);
  const pageId = useWorkspaceState(state => state.pageId);
  const closeDialog = (): void => store.setState({ dialog: undefined });

  switch (dialog?.type) {
    case undefined:
      return null;
    case 'confirmDelete':
      return (
        <DeleteDialog ids={dialog.ids} hostedCount={dialog.hostedCount} onClose={closeDialog} />
      );
    case 'confirmExistingEdit':
      return <ExistingEditDialog edit={dialog.edit} onClose={closeDialog} />;
    case 'copyToLevels':
      return <CopyToLevelsDialog ids={dialog.ids} onClose={closeDialog} />;
    case 'createPage':
      return <PageCreationDialog table={dialog.table} onClose={closeDialog} />;
    case 'datums':
      return <DatumEditorDialog editor={editor} onClose={closeDialog} />;
    case 'designOptions':
      return <DesignOptionsDialog editor={editor} viewId={viewId} onClose={closeDialog} />;
    case 'enterText':
      return <TextDialog editor={editor} draft={dialog.draft} onClose={closeDialog} />;
    case 'export':
      return <ExportDialog editor={editor} viewId={pageId ?? viewId} onClose={closeDialog} />;
    case 'importIfc':
      return <ImportIfcDialog onClose={closeDialog} />;
    case 'importUnderlay':
      return <ImportUnderlayDialog onClose={closeDialog} />;
    case 'library':
      return <LibraryDialog typeId={dialog.typeId} onClose={closeDialog} />;
    case 'materials':
      return <MaterialBrowserDialog editor={editor} onClose={closeDialog} />;
    case 'phases':
      return <PhasesDialog editor={editor} viewId={viewId} onClose={closeDialog} />;
    case 'projectSettings':
      return <ProjectSettingsDialog onClose={closeDialog} />;
    case 'properties':
      return <PropertiesDialog onClose={closeDialog} />;
    case 'roomScan':
      return <ScanDialog onClose={closeDialog} />;
    case 'selectionFilter':
      return <SelectionFilterDialog onClose={closeDialog} />;
    case 'selectionMenu':
      return <SelectionMenu position={dialog.position} onClose={closeDialog} />;
    case 'shortcuts':
      return <HelpDialog onClose={closeDialog} />;
    case 'viewSettings':
      return <ViewSettingsDialog editor={editor} viewId={viewId} onClose={closeDialog} />;
    case 'renameView':
      return (
        <NameDialog
          title={t('actions.rename')}
          initialName={editor.model.getRecord('views', dialog.viewId).name}
          onSubmit={name => runCommand(renameView({ viewId: dialog.viewId, name }))}
          onClose={closeDialog}
        />
      );
  }
}
