import { useQuery } from '@tanstack/react-query';
import { useTextContext } from '#features/canvas';
import { drawTemplatePreview, JobRunner } from '../application';
import type { TemplateChoice } from '../domain';
import { useProjectsContext } from './ProjectsContext';

/** Returns the SVG, or undefined while it is being drawn. It is drawn once per launch. */
export function useTemplatePreview(templateId: TemplateChoice): string | undefined {
  const { services } = useProjectsContext();
  const text = useTextContext();
  return useQuery({
    queryKey: ['templatePreview', templateId],
    queryFn: ({ signal }) => {
      const jobRunner = new JobRunner();
      signal.addEventListener('abort', () => jobRunner.cancel());
      return jobRunner.run(drawTemplatePreview(templateId, text, services));
    },
  }).data;
}
