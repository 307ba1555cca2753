import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

/** The server's output size. A larger upload would only risk the request timeout. */
const MAX_EDGE_LENGTH = 1600;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

/** Resolves to the URI of a JPEG, because the server cannot decode HEIC, or to null on cancel. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return null;

  const context = ImageManipulator.manipulate(asset.uri);
  const longerEdge = asset.width >= asset.height ? 'width' : 'height';
  if (asset[longerEdge] > MAX_EDGE_LENGTH) context.resize({ [longerEdge]: MAX_EDGE_LENGTH });
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}
