import type { Skia } from '@shopify/react-native-skia';

/** This directory imports only Skia's types, so that it also runs under Node with CanvasKit. */
export type SkiaApi = typeof Skia;
