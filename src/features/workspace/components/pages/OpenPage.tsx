import { useEffect } from 'react';
import { View } from 'react-native';
import { useOpenPage } from '../../hooks/usePageGroups';
import { useWorkspace } from '../../hooks/WorkspaceContext';

/** Covers the viewports, which stay mounted. */
export function OpenPage(): React.JSX.Element {
  const { tools } = useWorkspace();
  const page = useOpenPage();

  // An unfinished sketch would otherwise receive the page's undo and redo.
  useEffect(() => tools.activateTool('select'), [tools]);

  return (
    <View className="absolute inset-0 bg-background">
      {page && <page.pageKind.PageEditor key={page.id} pageId={page.id} />}
    </View>
  );
}
