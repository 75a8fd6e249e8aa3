import { useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { createRecordId } from '#shared/application/ids';
import { useServices } from '#shared/services';
import { RecentProjectStore, type ProjectServices, type ProjectSession } from '../application';
import { ProjectsContext } from '../hooks/ProjectsContext';

export function ProjectsProvider({ children }: PropsWithChildren): React.JSX.Element {
  const { fileStore, keyValueStore } = useServices();
  const { i18n } = useTranslation();
  const [session, setSession] = useState<ProjectSession>();
  const [services] = useState<ProjectServices>(() => ({
    fileStore,
    recentProjects: new RecentProjectStore(keyValueStore),
    createId: createRecordId,
    createProjectId: () => createUuid(),
    getCurrentTime: () => new Date().toISOString(),
    translate: i18n.t,
  }));
  const value = useMemo(() => ({ services, session, setSession }), [services, session]);
  return <ProjectsContext value={value}>{children}</ProjectsContext>;
}
