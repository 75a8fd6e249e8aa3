import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Dialog, useIsPhoneWidth } from '#shared/ui';
import { getFamilyKey } from '../../domain';
import { useComponentLibrary, type ComponentLibraryOptions } from '../../hooks/useComponentLibrary';
import { ComponentImportButton } from '../import/ComponentImportButton';
import { LibraryDetails } from './LibraryDetails';
import { LibraryFilters } from './LibraryFilters';
import { LibraryGrid } from './LibraryGrid';

/** The details are beside the grid. On a phone they cover it, so that it keeps its scroll position. */
export function ComponentLibrary(options: ComponentLibraryOptions): React.JSX.Element {
  const { t } = useTranslation('components');
  const library = useComponentLibrary(options);
  const { selection } = library;
  const isPhone = useIsPhoneWidth();
  const [hasOpenedEntry, setHasOpenedEntry] = useState(false);
  const isGridCovered = isPhone && hasOpenedEntry;

  function openEntry(key: string): void {
    Keyboard.dismiss();
    library.selectEntry(key);
    setHasOpenedEntry(true);
  }

  return (
    <Dialog
      isWide
      isFullSize
      title={isGridCovered && selection ? selection.entry.family.name : t('library.title')}
      onBack={isGridCovered ? () => setHasOpenedEntry(false) : undefined}
      onClose={options.onClose}
    >
      <View className="flex-1 flex-row overflow-hidden rounded-b-card">
        <View className="flex-1" aria-hidden={isGridCovered}>
          <LibraryFilters library={library}>
            <ComponentImportButton
              editor={options.editor}
              onImport={family => {
                library.setGroup('imported');
                library.selectEntry(getFamilyKey(family));
              }}
            />
          </LibraryFilters>
          <LibraryGrid
            library={library}
            selectedKey={isPhone ? undefined : selection?.entry.key}
            onSelect={openEntry}
          />
        </View>
        {selection && (isGridCovered || !isPhone) && (
          <View
            className={
              isPhone ? 'absolute inset-0 bg-card' : 'w-[360px] max-w-[50%] border-l border-border'
            }
          >
            <LibraryDetails
              selection={selection}
              isInProject={selection.editor === options.editor}
            />
          </View>
        )}
      </View>
    </Dialog>
  );
}
