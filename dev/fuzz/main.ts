import { parseArgs } from 'node:util';
import { createHouse } from '../samples/createHouse';
import { createOffice } from '../samples/office/createOffice';
import { runRandomSequence } from './runRandomSequence';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '0' },
    runs: { type: 'string', default: '20' },
    steps: { type: 'string', default: '100' },
  },
});

for (let runIndex = 0; runIndex < Number(values.runs); runIndex++) {
  const seed = Number(values.seed) + runIndex;
  let idCount = 0;
  const editor = (seed % 2 === 0 ? createHouse : createOffice)(() => `id-${++idCount}`);
  try {
    runRandomSequence(editor, seed, Number(values.steps));
    console.log(`seed ${seed} passed`);
  } catch (error) {
    console.error(`seed ${seed} failed:`, error instanceof Error ? error.stack : error);
    process.exitCode = 1;
  }
}
