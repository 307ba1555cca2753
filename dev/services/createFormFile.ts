import type { PlatformServices } from '@eavelight/app/src/services';

/** A browser's FormData reads the Blob's contents, and React Native's reads `uri`. */
export const createFormFile: PlatformServices['createFormFile'] = async ({ uri, name, type }) => {
  const response = await fetch(uri);
  return Object.assign(new Blob([await response.blob()], { type }), { uri, name });
};
