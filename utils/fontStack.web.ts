/** Without a fallback, a browser draws missing glyphs and unloaded fonts in its default serif. */
export function getFontStack(fontName: string): string {
  return `${fontName}, system-ui, sans-serif`;
}
