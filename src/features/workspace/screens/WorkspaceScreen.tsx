import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LargeEditProgress } from '#features/editor';
import { ProjectSessionGuard, useProjectSession } from '#features/projects';
import { ErrorBoundary, LengthUnitContext } from '#shared/ui';
import { WorkspaceLayout } from '../components/WorkspaceLayout';
import { useWorkspaceInstance } from '../hooks/useWorkspaceInstance';
import { WorkspaceContext } from '../hooks/WorkspaceContext';

/** The guard is outside the error boundary, so autosave continues after a render error. */
export function WorkspaceScreen(): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const navigation = useNavigation();
  const { editor } = useProjectSession();
  const units = useStore(editor.store, () => editor.model.getProject().units);
  const [hasUnfinishedSketch, setHasUnfinishedSketch] = useState(false);
  return (
    <LengthUnitContext value={units}>
      <ErrorBoundary description={t('renderFailure')} onBack={navigation.goBack}>
        <WorkspaceRoot onSketchChange={setHasUnfinishedSketch} />
      </ErrorBoundary>
      <ProjectSessionGuard hasUnfinishedSketch={hasUnfinishedSketch} />
    </LengthUnitContext>
  );
}

interface WorkspaceRootProps {
  onSketchChange: (hasUnfinishedSketch: boolean) => void;
}

const WorkspaceRoot = memo(({ onSketchChange }: WorkspaceRootProps) => {
  const workspace = useWorkspaceInstance();
  const { tools } = workspace;

  useEffect(() => {
    const unsubscribe = tools.store.subscribe(state => onSketchChange(state.hasUnfinishedSketch));
    return () => {
      unsubscribe();
      onSketchChange(false);
    };
  }, [tools, onSketchChange]);

  return (
    <WorkspaceContext value={workspace}>
      <LargeEditProgress editor={workspace.editor}>
        <WorkspaceLayout />
      </LargeEditProgress>
    </WorkspaceContext>
  );
});
