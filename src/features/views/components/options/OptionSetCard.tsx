import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { DesignOption } from '#features/model/domain';
import { BufferedTextField, Button, ConfirmDialog, MAXIMUM_NAME_LENGTH } from '#shared/ui';
import { acceptPrimaryOption, createDesignOption, renameOptionSet } from '../../application';
import { OptionRow } from './OptionRow';

interface OptionSetCardProps {
  editor: Editor;
  set: string;
  options: readonly DesignOption[];
}

export function OptionSetCard({ editor, set, options }: OptionSetCardProps): React.JSX.Element {
  const { t } = useTranslation('phases', { keyPrefix: 'options' });
  const { runCommand, commitField } = useCommandRunner(editor);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View className="gap-3 rounded-card border border-border bg-background px-3 pt-3">
      <BufferedTextField
        label={t('setName')}
        maxLength={MAXIMUM_NAME_LENGTH}
        value={set}
        onCommit={name => commitField(renameOptionSet({ set, name }))}
      />
      <View className="ml-1 gap-3 border-l-2 border-border pl-3">
        {options.map(option => (
          <OptionRow key={option.id} editor={editor} option={option} />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between pb-1">
        <Button
          variant="link"
          label={t('add')}
          icon={Plus}
          onPress={() => runCommand(createDesignOption({ set, name: t('defaultName') }))}
        />
        <Button
          variant="link"
          label={t('accept')}
          icon={Check}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={set}
          message={t('acceptMessage')}
          confirmLabel={t('accept')}
          onConfirm={() => runCommand(acceptPrimaryOption(set))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
