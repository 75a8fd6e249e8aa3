import { useEffect } from 'react';
import type {
  SceneCamera,
  SceneChunk,
  SceneEnvironment,
  ScenePalette,
  SceneSurface,
  SceneUpdate,
} from '#shared/application/ports';
import { calculateBounds3 } from '#shared/domain/geometry';
import type { SceneRenderer } from '#shared/services';
import { parseGlb } from './parseGlb';

/** Removes float32 noise. Adding 0 converts -0 to 0. */
const roundMm = length => Math.round(length * 100) / 100 + 0;

function createViewport(surface: SceneSurface) {
  return function FakeViewport({ onReady }) {
    useEffect(() => {
      onReady(surface);
    }, [onReady]);
    return null;
  };
}

/** Records what a renderer would show. It is also the surface that its viewport provides. */
export class FakeSceneRenderer implements SceneRenderer, SceneSurface {
  readonly Viewport = createViewport(this);
  readonly chunks = new Map<string, SceneChunk>();
  palette?: ScenePalette;
  camera?: SceneCamera;
  environment?: SceneEnvironment;

  async applyUpdate({ palette, chunks, removedChunkKeys }: SceneUpdate) {
    this.palette = palette ?? this.palette;
    removedChunkKeys.forEach(key => this.chunks.delete(key));
    chunks.forEach(chunk => this.chunks.set(chunk.key, chunk));
  }

  setCamera(camera: SceneCamera) {
    this.camera = camera;
  }

  setEnvironment(environment: SceneEnvironment) {
    this.environment = environment;
  }

  listShownNodes() {
    return Array.from(this.chunks.values()).flatMap(chunk => parseGlb(chunk.glb));
  }

  /** In mm. The default `namePrefix` selects the surfaces of elements. */
  listShownVertices(namePrefix = 'material:') {
    return this.listShownNodes()
      .filter(node => node.name.startsWith(namePrefix))
      .flatMap(node => node.vertices)
      .map(({ x, y, z }) => ({ x: roundMm(x), y: roundMm(y), z: roundMm(z) }));
  }

  getShownBounds(namePrefix?: string) {
    return calculateBounds3(this.listShownVertices(namePrefix));
  }
}
