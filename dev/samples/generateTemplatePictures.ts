// Run `npx tsx dev/samples/generateTemplatePictures.ts` after a template or the sample house changes.
import { writeFileSync } from 'node:fs';
import { TEMPLATE_CHOICES } from '#features/projects/domain';
import { drawTemplatePicture } from './drawTemplatePicture';

const OUTPUT_PATH = 'src/features/projects/components/templatePictures.json';

const entries = TEMPLATE_CHOICES.map(templateId => [templateId, drawTemplatePicture(templateId)]);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
