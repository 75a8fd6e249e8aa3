import type * as FilamentModule from 'filament';

declare module 'filament' {
  interface Engine {
    readonly context: WebGL2RenderingContext;
    /** Sends the queued commands to WebGL. */
    execute(): void;
  }
}

interface ResourceLoader {
  addStbProvider(mimeType: string, provider: object): void;
  asyncBeginLoad(asset: FilamentModule.gltfio$FilamentAsset): boolean;
  asyncGetLoadProgress(): number;
  /** Decodes the next image. */
  asyncUpdateLoad(): void;
}

/** Filament.js, with the members that its type declarations omit. */
export type FilamentApi = typeof FilamentModule & {
  gltfio$ResourceLoader: new (
    engine: FilamentModule.Engine,
    shouldNormalizeWeights: boolean,
  ) => ResourceLoader;
  gltfio$StbProvider: new (engine: FilamentModule.Engine) => object;
};

/** The page's script tag defines this global, and `init` replaces it. */
declare const Filament: FilamentApi;

let loading: Promise<FilamentApi> | undefined;

export function loadFilament(): Promise<FilamentApi> {
  loading ??= new Promise(resolve => Filament.init([], () => resolve(Filament)));
  return loading;
}
