import type {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  TileMode,
} from '@shopify/react-native-skia';

// Importing an enum's value would load the native module. The annotations verify each number.
export const ALPHA_TYPE_UNPREMULTIPLIED: AlphaType.Unpremul = 3;
export const BLEND_MODE_SOURCE: BlendMode.Src = 1;
export const BLEND_MODE_COLOR_DODGE: BlendMode.ColorDodge = 18;
export const CLIP_OPERATION_DIFFERENCE: ClipOp.Difference = 0;
export const COLOR_TYPE_RGBA: ColorType.RGBA_8888 = 4;
export const FILTER_MODE_LINEAR: FilterMode.Linear = 1;
export const IMAGE_FORMAT_JPEG: ImageFormat.JPEG = 3;
export const MIPMAP_MODE_NEAREST: MipmapMode.Nearest = 1;
export const MIPMAP_MODE_NONE: MipmapMode.None = 0;
export const TILE_MODE_CLAMP: TileMode.Clamp = 0;
