import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Editor } from '#features/editor/application';
import { AppText, Button, SectionLabel } from '#shared/ui';
import { useGridEditor } from '../hooks/useGridEditor';
import { DatumTable } from './DatumTable';

interface GridEditorProps {
  editor: Editor;
  direction: 'vertical' | 'horizontal';
}

export function GridEditor({ editor, direction }: GridEditorProps): React.JSX.Element {
  const { t } = useTranslation('datums');
  const { rows, addGrid } = useGridEditor(editor, direction === 'vertical');
  const title = t(`editor.${direction}.title`);
  return (
    <View className="gap-2">
      {rows.length === 0 ? (
        <>
          <SectionLabel>{title}</SectionLabel>
          <AppText tone="mutedForeground">{t('editor.noGrids')}</AppText>
        </>
      ) : (
        <DatumTable
          rows={rows}
          nameLabel={title}
          coordinateLabel={t('parameters.position')}
          spacingLabel={t('editor.spacing')}
        />
      )}
      <Button label={t(`editor.${direction}.add`)} icon={Plus} onPress={addGrid} />
    </View>
  );
}
