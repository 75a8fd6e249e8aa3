import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCommandRunner } from '#features/editor';
import { createScopedEditor, setElementType, setParameter } from '#features/editor/application';
import { getElementDefinition } from '#features/elements/domain';
import { findDefinition, RecordReader } from '#features/model/domain';
import type {
  AnnotationKind,
  Category,
  Id,
  ModelReader,
  ParameterValue,
  RecordEntry,
  Underlay,
} from '#features/model/domain';
import type { ToolState } from '#features/tools/application';
import { findUnderlay } from '#features/underlays/domain';
import { getActiveViewId } from '../application';
import { useSelectedIds, useToolState, useWorkspace, useWorkspaceState } from './WorkspaceContext';

interface TypeSelection {
  readonly category: Category;
  /** Null if the elements have different types. */
  readonly typeId: Id | null;
}

interface StyleSelection {
  readonly kind: AnnotationKind;
  /** Null if the annotations have different styles. */
  readonly styleId: Id | null;
}

/** The edited records. Those of a selection keep their identity until it or the document changes. */
export interface PropertiesSubject {
  readonly model: ModelReader;
  readonly entries: readonly RecordEntry[];
  /** True for the next record of a tool. */
  readonly isDraft: boolean;
}

export interface PropertiesViewModel {
  readonly subject: PropertiesSubject;
  /** Changes with the edited records, so that text typed for one is never applied to another. */
  readonly subjectKey: string;
  readonly title: string;
  readonly type: TypeSelection | undefined;
  readonly annotationStyle: StyleSelection | undefined;
  /** Present if the subject is one record of the document. */
  readonly singleEntry?: RecordEntry;
  /** Present if the subject is one underlay. */
  readonly underlay?: Underlay;
  setType(typeId: Id): void;
  /** Returns the user's message if the value is refused. */
  setValue(key: string, value: ParameterValue): string | undefined;
}

/** The properties of the tool's next element, otherwise of the selection, otherwise of the view. */
export function useProperties(): PropertiesViewModel {
  const selectedIds = useSelectedIds();
  const viewId = useWorkspaceState(getActiveViewId);
  const recordProperties = useRecordProperties(selectedIds.length > 0 ? selectedIds : [viewId]);
  return useDraftProperties() ?? recordProperties;
}

function useDraftProperties(): PropertiesViewModel | undefined {
  const { t } = useTranslation('workspace');
  const { editor, tools } = useWorkspace();
  const draft = useToolState(state => state.draft);
  const annotationDraft = useToolState(state => state.annotationDraft);
  const subject = findDraftSubject({ draft, annotationDraft });
  if (!subject) {
    return undefined;
  }
  const entries = [subject.entry];
  return {
    subject: { model: editor.model, entries, isDraft: true },
    subjectKey: subject.titleKey,
    title: t(subject.titleKey),
    type: findTypeSelection(entries),
    annotationStyle: findStyleSelection(entries),
    setType: tools.setDraftType,
    setValue: (key, value) => {
      // A field commits when it is removed, which can be after another tool has started.
      if (findDraftSubject(tools.store.getState())?.titleKey === subject.titleKey) {
        tools.setDraftParameter(key, value);
      }
      return undefined;
    },
  };
}

function findDraftSubject({
  draft,
  annotationDraft,
}: Pick<ToolState, 'draft' | 'annotationDraft'>): { entry: RecordEntry; titleKey: string } | null {
  if (draft) {
    return {
      entry: { table: 'elements', record: draft },
      titleKey: `newElement.${draft.category}`,
    };
  }
  return (
    annotationDraft && {
      entry: { table: 'annotations', record: annotationDraft },
      titleKey: `annotations:new.${annotationDraft.kind}`,
    }
  );
}

export function useRecordProperties(ids: readonly Id[]): PropertiesViewModel {
  const { t } = useTranslation('workspace');
  const { editor, store } = useWorkspace();
  const document = useStore(editor.store, state => state.document);
  const scope = editor.model.getRecord('views', useWorkspaceState(getActiveViewId));
  const scopedEditor = createScopedEditor(
    editor,
    () => scope,
    edit => store.setState({ dialog: { type: 'confirmExistingEdit', edit } }),
  );
  const { commitField, runCommand } = useCommandRunner(scopedEditor);
  const subject = useMemo(() => {
    const records = new RecordReader(document);
    const entries = ids.flatMap(id => records.locateRecord(id) ?? []);
    return { model: editor.model.selectScope(scope), entries, isDraft: false };
  }, [editor, document, scope, ids]);

  const { model, entries } = subject;
  const labelKeys = entries.map(entry => findDefinition(editor.definitions, entry)?.labelKey);
  const elements = entries.map(entry => (entry.table === 'elements' ? entry.record : undefined));
  const meshCategory = findCommonValue(
    elements.map(element =>
      element?.category === 'mesh' ? element.representedCategory : undefined,
    ),
  );
  const count = entries.length;
  const name = meshCategory
    ? t('meshes:title', { category: t(getElementDefinition(meshCategory).labelKey, { count }) })
    : t(findCommonValue(labelKeys) ?? 'selection', { count });
  return {
    subject,
    subjectKey: ids.join(),
    title: count > 1 ? `${name} (${count})` : name,
    singleEntry: count === 1 ? entries[0] : undefined,
    underlay: count === 1 ? findUnderlay(model, ids[0]) : undefined,
    type: findTypeSelection(entries),
    annotationStyle: findStyleSelection(entries),
    setType: typeId => runCommand(setElementType(ids, typeId)),
    setValue: (key, value) => commitField(setParameter(ids, key, value)),
  };
}

function findTypeSelection(entries: readonly RecordEntry[]): TypeSelection | undefined {
  const elements = entries.map(entry =>
    entry.table === 'elements' && entry.record.typeId ? entry.record : undefined,
  );
  const category = findCommonValue(elements.map(element => element?.category));
  return (
    category && {
      category,
      typeId: findCommonValue(elements.map(element => element?.typeId)) ?? null,
    }
  );
}

function findStyleSelection(entries: readonly RecordEntry[]): StyleSelection | undefined {
  const annotations = entries.map(entry =>
    entry.table === 'annotations' ? entry.record : undefined,
  );
  const kind = findCommonValue(annotations.map(annotation => annotation?.kind));
  return (
    kind && {
      kind,
      styleId: findCommonValue(annotations.map(annotation => annotation?.styleId)) ?? null,
    }
  );
}

function findCommonValue<Value>(values: readonly Value[]): Value | undefined {
  return values.every(value => value === values[0]) ? values[0] : undefined;
}
