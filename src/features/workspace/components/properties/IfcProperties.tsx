import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { decodePropertySet, readPropertySets, type PropertySet } from '#features/elements/domain';
import { DistantReferenceCard, ImportReport } from '#features/ifc';
import { formatPropertyValue } from '#features/ifc/application';
import { findSourceEntity } from '#features/ifc/domain';
import type { Element, IfcContainer, IfcData, RecordEntry } from '#features/model/domain';
import { AppText, Icon, SectionLabel, useUnitFormat } from '#shared/ui';
import { useWorkspace } from '../../hooks/WorkspaceContext';

/** What the source file says of an imported element, level, reference or project. */
export function IfcProperties({ entry }: { entry: RecordEntry }): React.ReactNode {
  const { editor } = useWorkspace();
  const { model } = editor;
  const { containers = [], report } = model.getProject().ifcSource ?? {};
  switch (entry.table) {
    case 'elements':
      return <ElementSources element={entry.record} />;
    case 'levels':
      return (
        <ContainerList
          containers={containers.filter(({ levelId }) => levelId === entry.record.id)}
        />
      );
    case 'imports':
      return (
        entry.record.ifcReport && (
          <>
            <DistantReferenceCard editor={editor} importId={entry.record.id} />
            <ImportReport report={entry.record.ifcReport} />
          </>
        )
      );
    case 'project':
      return (
        <>
          {report && <ImportReport report={report} />}
          <ContainerList containers={containers.filter(({ levelId }) => !levelId)} />
        </>
      );
    default:
      return null;
  }
}

/** The element's own source, and then the assemblies that it is part of. */
function ElementSources({ element }: { element: Element }): React.ReactNode {
  const { t } = useTranslation('meshes');
  const { model } = useWorkspace().editor;
  const source = findSourceEntity(model, element);
  if (!source) {
    return null;
  }
  const { layers, assemblies = [] } = element.ifc ?? {};
  const sets = readPropertySets(model, source);
  if (layers) {
    sets.unshift({
      name: t('properties.layers'),
      properties: layers.map(layer => [layer.materialName, layer.thickness, 'IfcLengthMeasure']),
    });
  }
  return (
    <>
      <SourceSection source={source} sets={sets} />
      {assemblies.map((assembly, index) => (
        <SourceSection
          key={index}
          isAssembly
          source={assembly}
          sets={readPropertySets(model, assembly)}
        />
      ))}
    </>
  );
}

function ContainerList({ containers }: { containers: readonly IfcContainer[] }): React.ReactNode {
  return containers.map((container, index) => (
    <SourceSection
      key={index}
      source={container}
      sets={container.propertySetLines.flatMap(line => decodePropertySet(line) ?? [])}
    />
  ));
}

interface SourceSectionProps {
  source: Pick<IfcData, 'name' | 'typeName' | 'description' | 'className' | 'guid' | 'tag'>;
  sets: readonly PropertySet[];
  isAssembly?: boolean;
}

function SourceSection({ source, sets, isAssembly }: SourceSectionProps): React.JSX.Element {
  const { t } = useTranslation('meshes');
  const { name, typeName, description, className, guid, tag } = source;
  return (
    <View>
      <View className="pb-1">
        <SectionLabel>{t(isAssembly ? 'properties.assembly' : 'properties.title')}</SectionLabel>
      </View>
      {Object.entries({
        'elements:parameters.name': name,
        'elements:parameters.type': typeName,
        'properties.description': description,
        'properties.className': className,
        'properties.guid': guid,
        'properties.tag': tag,
      }).map(([key, value]) =>
        value ? <PropertyRow key={key} label={t(key)} value={value} /> : null,
      )}
      <View className="pt-2">
        {sets.map((set, index) => (
          <PropertySetSection key={index} set={set} />
        ))}
      </View>
    </View>
  );
}

function PropertySetSection({ set }: { set: PropertySet }): React.JSX.Element {
  const { t } = useTranslation();
  const format = useUnitFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="border-t border-border">
      <Pressable
        role="button"
        aria-label={set.name}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center gap-2 active:opacity-60"
      >
        <AppText variant="label" className="min-w-0 flex-1">
          {set.name}
        </AppText>
        <AppText variant="caption" tone="mutedForeground">
          {set.properties.length}
        </AppText>
        <Icon icon={isExpanded ? ChevronDown : ChevronRight} tone="mutedForeground" size={16} />
      </Pressable>
      {isExpanded &&
        set.properties.map((property, index) => (
          <PropertyRow
            key={index}
            label={property[0]}
            value={formatPropertyValue(property, t, format)}
          />
        ))}
    </View>
  );
}

function PropertyRow({ label, value }: { label: string; value: string }): React.JSX.Element {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 py-1.5">
      <AppText tone="mutedForeground" className="max-w-full">
        {label}
      </AppText>
      <AppText selectable className="max-w-full grow text-right">
        {value}
      </AppText>
    </View>
  );
}
