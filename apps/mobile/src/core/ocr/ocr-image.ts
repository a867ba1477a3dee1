import type { Page, Rotation } from '../documents/page';
import type { Skia } from '../ports/skia';
import type { Vault } from '../vault/vault';

export function readOcrImage(vault: Vault, page: Page): Promise<Uint8Array> {
  return vault.blobs.readBlob('image', page.blobs.image.hash);
}

export function rotateOcrImage(skia: Skia, jpegBytes: Uint8Array, rotation: Rotation): Uint8Array {
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(jpegBytes.slice()));
  if (image === null) throw new Error('jpegBytes is not a decodable image');
  const [width, height] =
    rotation % 180 === 0 ? [image.width(), image.height()] : [image.height(), image.width()];
  const surface = skia.Surface.Make(width, height);
  if (surface === null) throw new Error(`Skia cannot create a ${width} x ${height} surface`);
  const canvas = surface.getCanvas();
  canvas.translate(width / 2, height / 2);
  canvas.rotate(rotation, 0, 0);
  canvas.drawImage(image, -image.width() / 2, -image.height() / 2);
  const snapshot = surface.makeImageSnapshot();
  const rotatedBytes = snapshot.encodeToBytes(3, 90);
  for (const resource of [snapshot, surface, image]) resource.dispose();
  return rotatedBytes;
}
