import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { FamilyType } from '#features/model/domain';
import { FieldRow, LengthField, NumberField, SectionLabel, Select } from '#shared/ui';
import { setTypeMaterial, setTypeParameter } from '../../application';
import { listMaterialChoices } from './listMaterialChoices';

/** Edits the parameters and materials of a type. */
export function FamilyTypeFields({
  editor,
  type,
}: {
  editor: Editor;
  type: FamilyType;
}): React.JSX.Element {
  const { t } = useTranslation('elements');
  const { commitField, runCommand } = useCommandRunner(editor);
  const family = editor.model.getRecord('families', type.familyId);
  const materialChoices = listMaterialChoices(editor.model);
  return (
    <View className="gap-2">
      <SectionLabel>{t('model:parameterGroups.dimensions')}</SectionLabel>
      {family.parameters.map(({ name, kind, default: defaultValue }) => {
        const Field = kind === 'length' ? LengthField : NumberField;
        return (
          <FieldRow key={name} label={t(`parameters.${name}`)}>
            <Field
              label={t(`parameters.${name}`)}
              value={Number(type.params[name] ?? defaultValue)}
              onCommit={value => commitField(setTypeParameter({ typeId: type.id, name, value }))}
            />
          </FieldRow>
        );
      })}
      {type.materials.length > 0 && (
        <View className="pt-3">
          <SectionLabel>{t('families:editor.materials')}</SectionLabel>
        </View>
      )}
      {type.materials.map(({ slot, materialId }) => (
        <FieldRow key={slot} label={t(`materialSlots.${slot}`)}>
          <Select
            label={t(`materialSlots.${slot}`)}
            choices={materialChoices}
            value={materialId}
            onChange={id => runCommand(setTypeMaterial({ typeId: type.id, slot, materialId: id }))}
          />
        </FieldRow>
      ))}
    </View>
  );
}
