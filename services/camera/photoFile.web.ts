export async function createPhotoPart(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function deletePhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
