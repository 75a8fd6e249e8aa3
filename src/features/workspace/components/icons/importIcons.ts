import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import FileBox from 'lucide-react-native/icons/file-box';
import ImageIcon from 'lucide-react-native/icons/image';

export const IMPORT_ICONS = {
  dwg: DraftingCompass,
  dxf: DraftingCompass,
  ifc: FileBox,
  image: ImageIcon,
};
