import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTextContext } from '#features/canvas';
import type { Editor } from '#features/editor/application';
import { useUnitFormat } from '#shared/ui';
import { SheetDrawer } from '../application';

const drawersByEditor = new WeakMap<Editor, { textKey: string; drawer: SheetDrawer }>();

/** The sheet editor and the export dialog share one drawer, and so the views that it has drawn. */
export function useSheetDrawer(editor: Editor): SheetDrawer {
  const text = useTextContext();
  const textKey = JSON.stringify([useTranslation().i18n.language, useUnitFormat()]);
  return useMemo(() => {
    const entry = drawersByEditor.get(editor);
    const drawer = entry?.textKey === textKey ? entry.drawer : new SheetDrawer(editor, text);
    drawersByEditor.set(editor, { textKey, drawer });
    return drawer;
  }, [editor, text, textKey]);
}
