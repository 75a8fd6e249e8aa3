/** In scene coordinates: metres from the scene's origin, Y up. */
export type SceneVector = [x: number, y: number, z: number];

/** A GLB that is never shown. It has one named node for each material that chunks use. */
export interface ScenePalette {
  readonly glb: Uint8Array;
  readonly shadowCasterNames: readonly string[];
  /** Edges and highlights, whose nodes take the camera's `overlayTransform`. */
  readonly overlayNames: readonly string[];
}

export interface SceneChunk {
  readonly key: string;
  readonly glb: Uint8Array;
  /** Each node takes the material of the palette node that has the same name. */
  readonly nodeNames: readonly string[];
}

export interface SceneUpdate {
  /** Replaces the materials of all chunks. The first update has one. */
  readonly palette?: ScenePalette;
  /** Each replaces the shown chunk that has the same key. */
  readonly chunks: readonly SceneChunk[];
  readonly removedChunkKeys: readonly string[];
}

export interface SceneCamera {
  readonly eye: SceneVector;
  readonly target: SceneVector;
  readonly up: SceneVector;
  readonly near: number;
  readonly far: number;
  readonly aspectRatio: number;
  readonly projection:
    | { readonly kind: 'perspective'; readonly focalLengthMm: number }
    | { readonly kind: 'orthographic'; readonly halfWidth: number; readonly halfHeight: number };
  /** A scale, then a translation, that moves overlays towards the eye but not across the screen. */
  readonly overlayTransform: { readonly scale: number; readonly translation: SceneVector };
}

export interface SceneEnvironment {
  /** The direction in which the light travels. */
  readonly sunDirection: SceneVector;
  readonly sunIlluminanceLux: number;
  /** Linear sRGB. */
  readonly sunColour: [red: number, green: number, blue: number];
  readonly hasShadows: boolean;
}

export interface SkyLight {
  /** A KTX 1 cube map with spherical harmonics in its `sh` metadata. */
  readonly ktx: Uint8Array;
  readonly illuminanceLux: number;
}

/** One mounted 3D viewport. It draws a frame after each call, and none while idle. */
export interface SceneSurface {
  /** Shows all of `update` in one frame. Wait for the result before the next call. */
  applyUpdate(update: SceneUpdate): Promise<void>;
  setCamera(camera: SceneCamera): void;
  setEnvironment(environment: SceneEnvironment): void;
}
