import { useNavigation } from '@react-navigation/native';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileBox from 'lucide-react-native/icons/file-box';
import FileCog from 'lucide-react-native/icons/file-cog';
import GitFork from 'lucide-react-native/icons/git-fork';
import LibraryBig from 'lucide-react-native/icons/library-big';
import PenLine from 'lucide-react-native/icons/pen-line';
import PictureInPicture2 from 'lucide-react-native/icons/picture-in-picture-2';
import Save from 'lucide-react-native/icons/save';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useTranslation } from 'react-i18next';
import { useProjectSession } from '#features/projects';
import { useSettings, useUpdateSettings } from '#features/settings';
import { useServices } from '#shared/services';
import { IconButton, Menu, type MenuItem } from '#shared/ui';
import { openLibrary } from '../../application';
import { useExportRequest } from '../../hooks/useExportRequest';
import { useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';
import { LevelIcon } from '../icons/buildingIcons';

export function OverflowMenu(): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const navigation = useNavigation();
  const session = useProjectSession();
  const { store } = useWorkspace();
  const requestExport = useExportRequest();
  const { stylusOnly } = useSettings();
  const updateSettings = useUpdateSettings();
  const isInsetVisible = useWorkspaceState(state => state.isInsetVisible);
  const { depthScanner } = useServices();

  const scanItem: MenuItem = {
    label: t('roomScan:title'),
    icon: ScanLine,
    onPress: () => store.setState({ dialog: { type: 'roomScan' } }),
  };
  const items: MenuItem[] = [
    { label: t('common:actions.save'), icon: Save, onPress: () => session.save() },
    {
      label: t('export'),
      icon: Share,
      onPress: requestExport,
    },
    {
      label: t('ifcFiles:references.title'),
      icon: FileBox,
      onPress: () => store.setState({ dialog: { type: 'importIfc' } }),
    },
    {
      label: t('underlays:import.title'),
      icon: DraftingCompass,
      onPress: () => store.setState({ dialog: { type: 'importUnderlay' } }),
    },
    ...(depthScanner?.isAvailable() ? [scanItem] : []),
    {
      label: t('levelsAndGrids'),
      icon: LevelIcon,
      isGroupStart: true,
      onPress: () => store.setState({ dialog: { type: 'datums' } }),
    },
    {
      label: t('phases:phase', { count: 2 }),
      icon: Clock,
      onPress: () => store.setState({ dialog: { type: 'phases' } }),
    },
    {
      label: t('phases:option', { count: 2 }),
      icon: GitFork,
      onPress: () => store.setState({ dialog: { type: 'designOptions' } }),
    },
    {
      label: t('components:library.title'),
      icon: LibraryBig,
      isGroupStart: true,
      onPress: () => openLibrary(store),
    },
    {
      label: t('materials:title'),
      icon: SwatchBook,
      onPress: () => store.setState({ dialog: { type: 'materials' } }),
    },
    {
      label: t('projectSettings:title'),
      icon: FileCog,
      onPress: () => store.setState({ dialog: { type: 'projectSettings' } }),
    },
    {
      label: t('inset.show'),
      icon: PictureInPicture2,
      isGroupStart: true,
      isChecked: isInsetVisible,
      onPress: () => store.setState({ isInsetVisible: !isInsetVisible }),
    },
    {
      label: t('settings:stylusOnly'),
      icon: PenLine,
      isChecked: stylusOnly,
      onPress: () => updateSettings({ stylusOnly: !stylusOnly }),
    },
    {
      label: t('settings:title'),
      icon: Settings,
      isGroupStart: true,
      onPress: () => navigation.navigate('Settings'),
    },
    {
      label: t('help.title'),
      icon: CircleHelp,
      onPress: () => store.setState({ dialog: { type: 'shortcuts' } }),
    },
  ];

  return (
    <Menu
      items={items}
      width={296}
      renderTrigger={openMenu => (
        <IconButton label={t('common:actions.more')} icon={Ellipsis} onPress={openMenu} />
      )}
    />
  );
}
