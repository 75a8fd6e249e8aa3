import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { calculateBounds2 } from '#shared/domain/geometry';
import { readCadFile } from '../../../converter/cad/readCadFile';
import { createDxfText, listBatches } from '../../../converter/tests/cad/dxfFixtures';
import { convertModel } from '../convertModel';
import { inspectModel } from '../inspectModel';
import { serializeDocument } from '../projectFiles';
import { readProject } from '../readProject';
import { replaySteps } from '../replaySteps';

const inputDirectory = mkdtempSync(join(tmpdir(), 'lintel-cli-'));

function writeInputFile(fileName: string, content: string): string {
  const path = join(inputDirectory, fileName);
  writeFileSync(path, content);
  return path;
}

async function inspectFile(fileName: string, content: string): Promise<object> {
  const { model, reportLines } = await readProject(writeInputFile(fileName, content));
  return inspectModel(model, reportLines);
}

afterAll(() => rmSync(inputDirectory, { recursive: true }));

describe('cli inspect of a drawing', () => {
  it('prints the underlay in millimetres, and the report', async () => {
    const text = createDxfText({
      header: ['9=$INSUNITS|70=6'],
      entities: ['0=LINE|8=Walls|11=4.2|21=3', '0=XLINE|8=Walls'],
    });

    expect(await inspectFile('Půdorys.DXF', text)).toMatchObject({
      underlays: [
        { layers: ['Walls'], primitiveCount: 1, boundsMm: { min: [0, 0], max: [4200, 3000] } },
      ],
      importReport: ['Skipped, not supported: XLINE (1)'],
    });
  });

  it("reads a wall from Lintel's own DXF export", async () => {
    const steps = [
      { keySequence: 'WA' },
      { elementType: 'Generic 200' },
      { tap: [0, 0] },
      { tap: [5000, 0] },
    ];
    const projectText = serializeDocument(replaySteps(JSON.stringify(steps)));
    const { model } = await readProject(writeInputFile('wall.lintel', projectText));

    const drawing = readCadFile(Buffer.from(await convertModel(model, 'wall.dxf')));

    const wallPoints = listBatches(drawing)
      .filter(({ style }) => drawing.layers[style.layerIndex].name === 'A-WALL')
      .flatMap(({ paths }) => paths.flat());
    expect(calculateBounds2(wallPoints)).toEqual({ minX: 0, minY: -100, maxX: 5000, maxY: 100 });
    expect(drawing).toMatchObject({ mmPerUnit: 1, report: { skipped: [] } });
  });
});
