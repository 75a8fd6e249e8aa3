import { validateBytes } from 'gltf-validator';
import { createBundledTextureRecord } from '#features/elements/domain';
import { setSun } from '#features/views/application';
import { commitCommand } from '#test/builders/createTestEditor';
import { readGltf } from '#test/fakes/parseGlb';
import { installFakeTimers } from '#test/fakes/installFakeTimers';
import { setRecordFields, VIEW_ID } from './createTestScene';
import { startSession } from './startSession';

const WARNING_SEVERITY = 1;

function setTexture(editor, materialId, name) {
  const texture = createBundledTextureRecord(name);
  commitCommand(editor, ({ putRecord }) => putRecord('textures', texture));
  setRecordFields(editor, 'materials', materialId, { textureId: texture.id });
}

async function startTexturedSession(viewFields = {}) {
  const scene = await startSession({ style: 'realistic', ...viewFields });
  setTexture(scene.editor, 'concrete', 'concrete-cast-grey');
  await jest.runAllTimersAsync();
  return scene;
}

beforeEach(() => installFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the realistic 3D view', () => {
  it.each([
    ['on a lawn', null],
    ['in a section box', { minX: 1000, maxX: 9000, minY: -1000, maxY: 9000, minZ: 0, maxZ: 1500 }],
  ])('passes the glTF validator %s', async (_name, sectionBox) => {
    const { surface } = await startTexturedSession({ sectionBox, shouldShowLevels: true });
    jest.useRealTimers();

    const files = [surface.palette, ...surface.chunks.values()];
    const reports = await Promise.all(files.map(({ glb }) => validateBytes(glb)));

    const messages = reports.flatMap(report => report.issues.messages);
    expect(messages.filter(({ severity }) => severity <= WARNING_SEVERITY)).toEqual([]);
  });

  it('loads only the images of the lawn and of materials in use', async () => {
    const { editor, surface } = await startTexturedSession();

    setTexture(editor, 'brick', 'brick-red-running-bond');
    await jest.runAllTimersAsync();

    expect(readGltf(surface.palette.glb).images).toHaveLength(2);
  });

  it('shows a material without its image if that cannot be read', async () => {
    const { editor, surface, assetStore } = await startSession({ style: 'realistic' });
    jest.spyOn(assetStore, 'readBytes').mockRejectedValue(new Error('file does not exist'));

    setTexture(editor, 'concrete', 'concrete-cast-grey');
    await jest.runAllTimersAsync();

    expect(readGltf(surface.palette.glb).images).toHaveLength(1);
  });

  it('keeps the number of loaded assets flat over 500 edits of a section box', async () => {
    const { editor, surface } = await startTexturedSession();
    const chunkCount = surface.chunks.size;
    const palettes = new Set();

    for (let index = 0; index < 500; index++) {
      const sectionBox = {
        minX: 0,
        maxX: 9000,
        minY: -500,
        maxY: 9000,
        minZ: 0,
        maxZ: 500 + index,
      };
      setRecordFields(editor, 'views', VIEW_ID, { sectionBox });
      await jest.runAllTimersAsync();
      palettes.add(surface.palette);
    }

    expect([surface.chunks.size, palettes.size]).toEqual([chunkCount, 1]);
  });
});

describe('the sun in the 3D view', () => {
  it('moves without rewriting any asset', async () => {
    const { editor, surface } = await startTexturedSession();
    const applyUpdate = jest.spyOn(surface, 'applyUpdate');

    commitCommand(editor, setSun(VIEW_ID, { minuteOfDay: 8 * 60 }));
    await jest.runAllTimersAsync();

    expect(applyUpdate).not.toHaveBeenCalled();
  });

  it('shines westwards in the morning', async () => {
    const { editor, surface } = await startSession();

    commitCommand(editor, setSun(VIEW_ID, { minuteOfDay: 8 * 60 }));

    expect(surface.environment.sunDirection[0]).toBeLessThan(0);
  });

  it('gives no light at midnight', async () => {
    const { editor, surface } = await startSession();

    commitCommand(editor, setSun(VIEW_ID, { minuteOfDay: 0 }));

    expect(surface.environment.sunIlluminanceLux).toBe(0);
  });

  it('casts no shadows when they are off', async () => {
    const { editor, surface } = await startSession();

    commitCommand(editor, setSun(VIEW_ID, { hasShadows: false }));

    expect(surface.environment.hasShadows).toBe(false);
  });
});
