/** iOS and Android take one family name, and fall back to the system font by themselves. */
export function getFontStack(fontName: string): string {
  return fontName;
}
