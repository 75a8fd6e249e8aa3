import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Badge,
  Dialog,
  EmptyState,
  SectionLabel,
  TextField,
  useIsSingleColumn,
} from '#shared/ui';
import { listHelpSections } from '../../application';

export function HelpDialog({ onClose }: { onClose: () => void }): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const [query, setQuery] = useState('');
  const isStacked = useIsSingleColumn();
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
              className={`py-1.5 ${isStacked ? 'gap-1' : 'flex-row items-center gap-4'}`}
            >
              <AppText className={isStacked ? '' : 'flex-1'}>{label}</AppText>
              <View className={isStacked ? '' : 'max-w-[50%]'}>
                <Badge label={input} />
              </View>
            </View>
          ))}
        </View>
      ))}
    </Dialog>
  );
}
