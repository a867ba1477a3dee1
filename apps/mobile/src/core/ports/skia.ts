import type { Skia as NativeSkia } from '@shopify/react-native-skia';

/** The Skia API object. The core imports only types, because the package root loads the native module. */
export type Skia = typeof NativeSkia;
