import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Material } from '#features/model/domain';
import { AppText, Badge, BufferedTextField, FieldRow, MAXIMUM_NAME_LENGTH } from '#shared/ui';
import type { MaterialForm } from '../../hooks/useMaterialForm';
import { FormSection } from '../FormSection';

const MAXIMUM_DESCRIPTION_LENGTH = 500;

interface IdentityTabProps {
  material: Material;
  users: readonly string[];
  form: MaterialForm;
}

export function IdentityTab({ material, users, form }: IdentityTabProps): React.JSX.Element {
  const { t } = useTranslation('materials');
  return (
    <>
      <FieldRow variant="stacked" label={t('common:name')}>
        <BufferedTextField
          label={t('common:name')}
          maxLength={MAXIMUM_NAME_LENGTH}
          value={material.name}
          onCommit={form.commitName}
        />
      </FieldRow>
      <FieldRow variant="stacked" label={t('class')}>
        <BufferedTextField
          label={t('class')}
          maxLength={MAXIMUM_NAME_LENGTH}
          value={material.class}
          onCommit={text => form.commitFields({ class: text.trim() })}
        />
      </FieldRow>
      <FieldRow variant="stacked" label={t('description')}>
        <BufferedTextField
          label={t('description')}
          maxLength={MAXIMUM_DESCRIPTION_LENGTH}
          value={material.description}
          onCommit={text => form.commitFields({ description: text.trim() })}
        />
      </FieldRow>
      <FormSection title={t('usedBy')}>
        {users.length === 0 && <AppText tone="mutedForeground">{t('unused')}</AppText>}
        <View className="flex-row flex-wrap gap-1.5">
          {users.map((user, index) => (
            <Badge key={index} label={user} />
          ))}
        </View>
      </FormSection>
    </>
  );
}
