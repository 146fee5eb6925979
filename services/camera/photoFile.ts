import { File } from 'expo-file-system';

export async function createPhotoPart(uri: string): Promise<Blob> {
  // React Native's FormData streams a file from this descriptor, which the DOM typings lack.
  return { uri, name: 'card.jpg', type: 'image/jpeg' } as unknown as Blob;
}

export function deletePhoto(uri: string): void {
  new File(uri).delete();
}
