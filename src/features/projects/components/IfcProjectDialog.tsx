import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportReport } from '#features/ifc';
import type { FilePath } from '#shared/application/ports';
import type { IfcProjectDraft } from '../application';
import { useProjectDestination } from '../hooks/useProjectDestination';
import { DestinationFields } from './DestinationFields';
import { ImportedProjectDialog } from './ImportedProjectDialog';

interface IfcProjectDialogProps extends PropsWithChildren {
  draft: IfcProjectDraft;
  onSubmit: (draft: IfcProjectDraft, name: string, directory: FilePath) => void;
  onClose: () => void;
}

/** `children` are dialogs that must cover this one. */
export function IfcProjectDialog({
  draft,
  onSubmit,
  onClose,
  children,
}: IfcProjectDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const destination = useProjectDestination(draft.name);

  return (
    <ImportedProjectDialog
      title={t('ifcFiles:newProject')}
      onSubmit={() => onSubmit(draft, destination.name, destination.directoryPath)}
      onClose={onClose}
    >
      <DestinationFields destination={destination} />
      <ImportReport report={draft.report} />
      {children}
    </ImportedProjectDialog>
  );
}
