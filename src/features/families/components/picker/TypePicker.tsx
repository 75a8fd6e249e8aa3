import LibraryBig from 'lucide-react-native/icons/library-big';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import type { Editor } from '#features/editor/application';
import { listElementTypes, type Category, type Id } from '#features/model/domain';
import { Button, Menu } from '#shared/ui';
import { LIBRARY_CATEGORIES } from '../../domain';
import { useTypeDescriber } from '../../hooks/useTypeDescriber';
import { TypeEditorDialog } from '../editor/TypeEditorDialog';
import { TypePicture } from '../pictures/TypePicture';
import { CompactTypeSummary, TypeSummary } from './TypeSummary';

const MENU_WIDTH = 320;

interface TypePickerProps {
  editor: Editor;
  category: Category;
  /** Null for a selection of several types. */
  typeId: Id | null;
  onChange: (typeId: Id) => void;
  /** Offered for the categories that the component library has. */
  onOpenLibrary?: (typeId: Id | null) => void;
  /** One line for a tool bar. "Edit type" is then the first item of the list. */
  isCompact?: boolean;
}

/** Shows the current type, lists the category's types with pictures, and opens the type editor. */
export function TypePicker({
  editor,
  category,
  typeId,
  onChange,
  onOpenLibrary,
  isCompact = false,
}: TypePickerProps): React.JSX.Element {
  const { t } = useTranslation('families');
  const describeType = useTypeDescriber(editor.model);
  const [editedTypeId, setEditedTypeId] = useState<Id | null>(null);
  useStore(editor.store, state => state.document.elementTypes);
  const types = listElementTypes(editor.model, category).sort((a, b) =>
    a.name.localeCompare(b.name, undefined, { numeric: true }),
  );
  const currentType = types.find(({ id }) => id === typeId);
  const editedType = types.find(({ id }) => id === editedTypeId);
  const title = currentType?.name ?? t('mixedTypes');
  const editAction = { label: t('editor.title'), onPress: () => setEditedTypeId(typeId) };
  const libraryAction = {
    label: t('components:library.open'),
    onPress: () => onOpenLibrary?.(typeId),
  };
  const hasLibrary =
    onOpenLibrary !== undefined && LIBRARY_CATEGORIES.some(name => name === category);
  const typeItems = types.map(type => ({
    label: type.name,
    description: describeType(type),
    preview: <TypePicture editor={editor} type={type} variant="thumbnail" className="h-11 w-14" />,
    isChecked: type === currentType,
    onPress: () => onChange(type.id),
  }));
  const Summary = isCompact ? CompactTypeSummary : TypeSummary;

  function selectEditedType(id: Id): void {
    setEditedTypeId(id);
    onChange(id);
  }

  return (
    <View
      className={
        isCompact ? 'max-w-full shrink' : 'rounded-card border border-border bg-background'
      }
    >
      <Menu
        width={MENU_WIDTH}
        items={[
          ...(isCompact && currentType ? [{ ...editAction, icon: Pencil }] : []),
          ...(hasLibrary ? [{ ...libraryAction, icon: LibraryBig }] : []),
          ...typeItems,
        ]}
        renderTrigger={openMenu => (
          <Pressable
            role="combobox"
            aria-label={t('type', { count: 1 })}
            aria-valuetext={title}
            onPress={openMenu}
            className="active:opacity-60"
          >
            <Summary editor={editor} title={title} type={currentType} />
          </Pressable>
        )}
      />
      {!isCompact && (
        <View className="-mx-1 flex-row flex-wrap justify-between">
          <Button variant="link" isDisabled={!currentType} {...editAction} />
          {hasLibrary && <Button variant="link" {...libraryAction} />}
        </View>
      )}
      {editedType && (
        <TypeEditorDialog
          editor={editor}
          type={editedType}
          onSelectType={selectEditedType}
          onClose={() => setEditedTypeId(null)}
        />
      )}
    </View>
  );
}
