import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createEditor, type Editor } from '#features/editor/application';
import { loadProjectFile } from '#features/model/domain';
import { RECORD_DEFINITIONS } from '#features/projects/domain';
import { completeJob } from '#shared/domain/job';
import { createHouse } from '../samples/createHouse';
import { createOffice } from '../samples/office/createOffice';
import { runRandomSequence } from './runRandomSequence';

const { values } = parseArgs({
  options: {
    project: { type: 'string' },
    seed: { type: 'string', default: '0' },
    runs: { type: 'string', default: '20' },
    steps: { type: 'string', default: '100' },
  },
});

function openEditor(seed: number): Editor {
  let idCount = 0;
  const createId = (): string => `id-${++idCount}`;
  if (values.project === undefined) {
    return (seed % 2 === 0 ? createHouse : createOffice)(createId);
  }
  const text = readFileSync(values.project, 'utf8');
  return createEditor(completeJob(loadProjectFile(text, RECORD_DEFINITIONS)).model, createId);
}

for (let runIndex = 0; runIndex < Number(values.runs); runIndex++) {
  const seed = Number(values.seed) + runIndex;
  const editor = openEditor(seed);
  try {
    runRandomSequence(editor, seed, Number(values.steps));
    console.log(`seed ${seed} passed`);
  } catch (error) {
    console.error(`seed ${seed} failed:`, error instanceof Error ? error.stack : error);
    process.exitCode = 1;
  }
}
