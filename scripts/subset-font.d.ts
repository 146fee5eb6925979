// @types/subset-font lacks the `keepFeatures` and `noHinting` options.
declare module 'subset-font' {
  export default function subsetFont(
    font: Buffer,
    text: string,
    options: {
      targetFormat: 'sfnt';
      keepFeatures: string[];
      noHinting: boolean;
      preserveNameIds: number[];
    },
  ): Promise<Buffer>;
}
