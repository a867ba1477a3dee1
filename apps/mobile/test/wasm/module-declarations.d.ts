declare module '@shopify/react-native-skia/lib/commonjs/skia/web' {
  export { JsiSkApi } from '@shopify/react-native-skia/lib/typescript/src/skia/web';
}

declare module 'libheif-js/wasm-bundle.js' {
  interface HeifPixels {
    data: Uint8ClampedArray;
    width: number;
    height: number;
  }
  interface HeifImage {
    get_width(): number;
    get_height(): number;
    display(target: HeifPixels, callback: (result: HeifPixels | null) => void): void;
    free(): void;
  }
  export interface Libheif {
    HeifDecoder: new () => { decode(bytes: Uint8Array): HeifImage[] };
  }
  const libheif: Libheif;
  export default libheif;
}

declare module '@shopify/react-native-skia/lib/commonjs/skia/types' {
  export * from '@shopify/react-native-skia/lib/typescript/src/skia/types';
}
