import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { Editor } from '#features/editor/application';
import type { Command, Id, RecordReader } from '#features/model/domain';

export interface PageSummary {
  readonly id: Id;
  readonly name: string;
  /** A short text after the name, such as a paper size. */
  readonly detail: string;
}

/** A kind of record that the workspace opens in place of the model's views and tools. */
export interface PageKind {
  readonly table: 'schedules' | 'sheets';
  /** The translation key of the kind's name, with its namespace. It takes a `count`. */
  readonly labelKey: string;
  readonly addLabelKey: string;
  readonly icon: LucideIcon;
  /** Fills the workspace below the top bar. */
  readonly PageEditor: ComponentType<{ pageId: Id }>;
  readonly CreationDialog: ComponentType<{
    editor: Editor;
    onCreated: (pageId: Id) => void;
    onClose: () => void;
  }>;
  /** A picture at the end of the page's row in the browser panel. */
  readonly Thumbnail?: ComponentType<{ pageId: Id }>;
  listPages(records: RecordReader): PageSummary[];
  duplicatePage(pageId: Id): Command<Id>;
}
