import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { runCoreScenario } from './coreScenario';
import { runOnHermes } from './runOnHermes';

// The result is the last line. i18next reports before it that the bare VM has no `Intl`.
const [resultLine] = runOnHermes(join(__dirname, 'printCoreScenario.ts'))
  .trim()
  .split('\n')
  .slice(-1);
const { summary, drawings } = JSON.parse(resultLine);

test('Hermes measures the room to its interior faces', () => {
  assert.equal(summary.rooms[0].areaM2.toFixed(6), (4 * 5).toFixed(6));
});

test('Hermes joins the walls and subtracts the door', () => {
  const expectedVolume = (2 * (4.2 + 5.2) * 3 - 0.9 * 2.1) * 0.2;

  assert.equal(summary.wallVolumeM3.toFixed(6), expectedVolume.toFixed(6));
});

test('Hermes draws every view as Node does', () => {
  assert.deepEqual(drawings, runCoreScenario().drawings);
});
