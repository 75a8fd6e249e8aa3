import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';
import { Dialog } from '#shared/ui';
import type { LibraryCredit } from '../domain';
import { CreditRow } from './CreditRow';
import { LicenceText } from './LicenceText';

interface LibrariesDialogProps {
  credits: readonly LibraryCredit[];
  onClose: () => void;
}

export function LibrariesDialog({ credits, onClose }: LibrariesDialogProps): React.JSX.Element {
  const { t } = useTranslation('about');
  const [openCredit, setOpenCredit] = useState<LibraryCredit>();
  return (
    <Dialog isFullSize title={t('libraries')} onClose={onClose}>
      <FlatList
        data={credits}
        keyExtractor={({ name }) => name}
        contentContainerClassName="px-5 pb-5"
        renderItem={({ item }) => (
          <Pressable
            role="button"
            aria-label={`${item.name}, ${item.licence}`}
            onPress={() => setOpenCredit(item)}
            className="pt-2 active:opacity-60"
          >
            <CreditRow title={item.name} detail={item.sourceUrl} licence={item.licence} />
          </Pressable>
        )}
      />
      {openCredit && (
        <Dialog isFullSize title={openCredit.name} onClose={() => setOpenCredit(undefined)}>
          <LicenceText text={openCredit.text} />
        </Dialog>
      )}
    </Dialog>
  );
}
