import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import type { Level } from '#features/model/domain';
import { createLevelPlan } from '#features/views/application';
import { formatLengthWithSymbol } from '#shared/domain/units';
import { useUnitFormat } from '#shared/ui';
import { useDeletionRequest } from '../../hooks/useDeletionRequest';
import { useWorkspace } from '../../hooks/WorkspaceContext';
import { LevelIcon } from '../icons/buildingIcons';
import { VIEW_ICONS } from '../icons/viewIcons';
import { BrowserRow } from './BrowserRow';

const PLAN_KINDS = ['plan', 'ceilingPlan'] as const;

export function LevelRow({ level }: { level: Level }): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { store } = useWorkspace();
  const { runCommand } = useCommandRunner(useWorkspace().editor);
  const requestDeletion = useDeletionRequest();
  const openLevelEditor = (): void => store.setState({ dialog: { type: 'datums' } });
  return (
    <BrowserRow
      name={level.name}
      detail={formatLengthWithSymbol(level.elevation, useUnitFormat())}
      icon={LevelIcon}
      menuItems={[
        { label: t('levelsAndGrids'), icon: Pencil, onPress: openLevelEditor },
        ...PLAN_KINDS.map(kind => ({
          label: t(`browser.add.${kind}`),
          icon: VIEW_ICONS[kind],
          onPress: () => runCommand(createLevelPlan({ levelId: level.id, kind })),
        })),
      ]}
      onOpen={openLevelEditor}
      onDelete={() => requestDeletion(level.id)}
    />
  );
}
