import { createContext, useContext } from 'react';
import type { ProjectServices, ProjectSession } from '../application';

interface ProjectsContextValue {
  readonly services: ProjectServices;
  /** The project of the workspace route. Route parameters cannot hold it: they must be JSON. */
  readonly session: ProjectSession | undefined;
  readonly setSession: (session: ProjectSession | undefined) => void;
}

export const ProjectsContext = createContext<ProjectsContextValue | undefined>(undefined);

export function useProjectsContext(): ProjectsContextValue {
  const context = useContext(ProjectsContext);
  if (!context) {
    throw new Error('useProjectsContext requires a ProjectsProvider');
  }
  return context;
}

export function useProjectSession(): ProjectSession {
  const { session } = useProjectsContext();
  if (!session) {
    throw new Error('useProjectSession requires an open project');
  }
  return session;
}
