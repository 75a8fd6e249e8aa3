import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import { openPage } from '../../application';
import { useDeletionRequest } from '../../hooks/useDeletionRequest';
import type { Page } from '../../hooks/usePageGroups';
import { useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';
import { BrowserRow } from './BrowserRow';

export function PageRow({ page }: { page: Page }): React.JSX.Element {
  const { t } = useTranslation();
  const { editor, store } = useWorkspace();
  const { runCommand } = useCommandRunner(editor);
  const requestDeletion = useDeletionRequest();
  const { id, pageKind } = page;
  return (
    <BrowserRow
      name={page.name}
      detail={page.detail}
      icon={pageKind.icon}
      thumbnail={pageKind.Thumbnail && <pageKind.Thumbnail pageId={id} />}
      isActive={useWorkspaceState(state => state.pageId === id)}
      menuItems={[
        {
          label: t('actions.duplicate'),
          icon: Copy,
          onPress: () => runCommand(pageKind.duplicatePage(id)),
        },
      ]}
      onOpen={() => openPage(store, id)}
      onDelete={() => requestDeletion(id)}
    />
  );
}
