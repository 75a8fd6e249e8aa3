import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import type { MenuItem } from '#shared/ui';
import { copyLevel } from '../application';

/** Returns a function that lists the menu items that copy a level. */
export function useLevelCopyActions(editor: Editor): (levelId: Id) => MenuItem[] {
  const { t } = useTranslation('datums');
  const { runCommand } = useCommandRunner(editor);
  return levelId =>
    [
      { label: t('editor.copy'), icon: Copy, shouldCopyElements: false },
      { label: t('editor.copyWithElements'), icon: CopyPlus, shouldCopyElements: true },
    ].map(({ shouldCopyElements, ...item }) => ({
      ...item,
      onPress: () => runCommand(copyLevel({ levelId, shouldCopyElements, translate: t })),
    }));
}
