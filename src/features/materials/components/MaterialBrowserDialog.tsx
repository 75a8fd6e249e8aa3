import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Editor } from '#features/editor/application';
import { Button, Dialog, IconButton, TextField, useIsPhoneWidth } from '#shared/ui';
import { useMaterialBrowser } from '../hooks/useMaterialBrowser';
import { MaterialDetail } from './MaterialDetail';
import { MaterialList } from './MaterialList';

interface MaterialBrowserDialogProps {
  editor: Editor;
  onClose: () => void;
}

/** Each edit is applied at once, as one undo step. A phone shows the list or one material. */
export function MaterialBrowserDialog({
  editor,
  onClose,
}: MaterialBrowserDialogProps): React.JSX.Element {
  const { t } = useTranslation('materials');
  const isPhone = useIsPhoneWidth();
  const browser = useMaterialBrowser(editor);
  const { selectedMaterial, isListShown } = browser;
  return (
    <Dialog
      isFullSize
      title={t('title')}
      onBack={isListShown ? undefined : () => browser.selectMaterial(undefined)}
      onClose={onClose}
    >
      <View className="flex-1 flex-row">
        {isListShown && (
          <View className={`gap-2 ${isPhone ? 'flex-1' : 'w-[36%] border-r border-border'}`}>
            <View className="flex-row items-center gap-1 pl-5 pr-2">
              <View className="flex-1">
                <TextField
                  label={t('common:actions.search')}
                  placeholder={t('common:actions.search')}
                  returnKeyType="search"
                  value={browser.query}
                  onChangeText={browser.setQuery}
                />
              </View>
              <IconButton label={t('add')} icon={Plus} tone="link" onPress={browser.addMaterial} />
            </View>
            <MaterialList
              materials={browser.materials}
              records={editor.model}
              selectedId={selectedMaterial?.id}
              onSelect={browser.selectMaterial}
            />
          </View>
        )}
        {selectedMaterial && (
          <MaterialDetail
            editor={editor}
            material={selectedMaterial}
            users={browser.users}
            actions={
              <>
                <Button
                  label={t('common:actions.duplicate')}
                  icon={Copy}
                  onPress={() => browser.copyMaterial(selectedMaterial.id)}
                />
                <IconButton
                  label={t('common:actions.delete')}
                  icon={Trash2}
                  tone="error"
                  onPress={() => browser.removeMaterial(selectedMaterial)}
                />
              </>
            }
          />
        )}
      </View>
    </Dialog>
  );
}
