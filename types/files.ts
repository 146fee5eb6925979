export type DownloadedFile = {
  /** The file name with its extension, from which iOS infers the type. */
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
};
