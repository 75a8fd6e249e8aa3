import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Badge, Button, FieldRow, Icon, SectionLabel, Select } from '#shared/ui';
import { describeCadReport } from '../application';
import { isFarFromOrigin } from '../domain';
import type { DrawingUnitViewModel } from '../hooks/useDrawingUnit';
import type { CadImport } from '../infrastructure/prepareCadImport';
import { ImportPreview } from './ImportPreview';

interface CadImportFieldsProps extends PropsWithChildren {
  cadImport: CadImport;
  unit: DrawingUnitViewModel;
}

/** The preview, unit and report of a drawing. `children` are the fields that say where it goes. */
export function CadImportFields({
  cadImport: { drawing, previewUri },
  unit,
  children,
}: CadImportFieldsProps): React.JSX.Element {
  const { t } = useTranslation('underlays');
  const reportLines = describeCadReport(drawing.report, t);
  const notes = [
    ...(reportLines.length > 0 ? reportLines : [t('import.complete')]),
    ...(isFarFromOrigin(drawing.mainBounds, unit.mmPerUnit) ? [t('import.moved')] : []),
  ];
  return (
    <>
      <ImportPreview uri={previewUri} />
      <View className="gap-4 sm:flex-row">
        <FieldRow variant="stacked" label={t('import.size')} className="sm:flex-1">
          <View className="flex-row flex-wrap content-center items-center gap-x-3 sm:min-h-[46px]">
            <AppText variant="heading">{unit.sizeText}</AppText>
            <View>
              <Badge label={t('import.layerCount', { count: drawing.layers.length })} />
            </View>
          </View>
        </FieldRow>
        <FieldRow variant="stacked" label={t('import.unit')} className="sm:flex-1">
          <Select
            label={t('import.unit')}
            choices={unit.choices}
            value={unit.mmPerUnit}
            onChange={unit.setMmPerUnit}
          />
        </FieldRow>
      </View>
      {unit.warning !== undefined && <UnitWarning {...unit} />}
      {children}
      <View className="gap-1.5">
        <SectionLabel>{t('ifcFiles:report.title')}</SectionLabel>
        {notes.map(note => (
          <AppText key={note} tone="mutedForeground">
            {note}
          </AppText>
        ))}
      </View>
    </>
  );
}

function UnitWarning({
  warning,
  suggestedMmPerUnit,
  setMmPerUnit,
}: DrawingUnitViewModel): React.JSX.Element {
  const { t } = useTranslation('underlays');
  return (
    <View className="gap-2 rounded-control border border-snap px-3 py-2 sm:flex-row sm:items-center">
      <View className="flex-row items-center gap-2 sm:flex-1">
        <Icon icon={TriangleAlert} tone="snap" />
        <AppText role="alert" className="flex-1">
          {warning}
        </AppText>
      </View>
      {suggestedMmPerUnit !== undefined && (
        <Button
          label={t('import.useSuggestion')}
          onPress={() => setMmPerUnit(suggestedMmPerUnit)}
        />
      )}
    </View>
  );
}
