import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import type { View } from '#features/model/domain';
import { duplicateView } from '#features/views/application';
import { formatScale, isDrawingView } from '#features/views/domain';
import { useUnitFormat } from '#shared/ui';
import { getActiveViewId, openView } from '../../application';
import { useDeletionRequest } from '../../hooks/useDeletionRequest';
import { useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';
import { VIEW_ICONS } from '../icons/viewIcons';
import { BrowserRow } from './BrowserRow';

export function ViewRow({ view }: { view: View }): React.JSX.Element {
  const { t } = useTranslation();
  const { editor, store } = useWorkspace();
  const { units } = useUnitFormat();
  const { runCommand } = useCommandRunner(editor);
  const requestDeletion = useDeletionRequest();
  const viewId = view.id;
  return (
    <BrowserRow
      name={view.name}
      detail={isDrawingView(view) ? formatScale(view.scale, units) : ''}
      icon={VIEW_ICONS[view.kind]}
      isActive={useWorkspaceState(state => state.pageId ?? getActiveViewId(state)) === viewId}
      menuItems={[
        {
          label: t('actions.rename'),
          icon: Pencil,
          onPress: () => store.setState({ dialog: { type: 'renameView', viewId } }),
        },
        {
          label: t('actions.duplicate'),
          icon: Copy,
          onPress: () => runCommand(duplicateView({ viewId })),
        },
      ]}
      onOpen={() => openView(store, editor.model, viewId)}
      onDelete={() => requestDeletion(viewId)}
    />
  );
}
