// @types/subset-font lacks most of these options.
declare module 'subset-font' {
  export interface SubsetOptions {
    targetFormat?: 'sfnt';
    keepAllGlyphs?: boolean;
    keepFeatures?: string[];
    dropTables?: string[];
    noHinting?: boolean;
    preserveNameIds?: number[];
  }
  export default function subsetFont(
    font: Buffer,
    text: string,
    options: SubsetOptions,
  ): Promise<Buffer>;
}
