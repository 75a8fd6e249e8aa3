import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Badge, Dialog, EmptyState, SectionLabel, TextField } from '#shared/ui';
import { listHelpSections } from '../../application';

export function HelpDialog({ onClose }: { onClose: () => void }): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const [query, setQuery] = useState('');
  const sections = listHelpSections(query, t);
  return (
    <Dialog title={t('help.title')} onClose={onClose}>
      <TextField
        label={t('common:actions.search')}
        placeholder={t('common:actions.search')}
        autoCapitalize="none"
        value={query}
        onChangeText={setQuery}
      />
      {sections.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('help.emptyTitle')}
          description={t('help.emptyDescription')}
        />
      )}
      {sections.map(({ title, rows }) => (
        <View key={title} className="gap-1">
          <SectionLabel>{title}</SectionLabel>
          {rows.map(({ label, input }) => (
            <View
              key={input}
              className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1 py-1.5"
            >
              <AppText className="max-w-full">{label}</AppText>
              <Badge label={input} />
            </View>
          ))}
        </View>
      ))}
    </Dialog>
  );
}
