declare namespace PDFKit.Mixins {
  interface PDFFont {
    /** pdfkit accepts a parsed font, which its published types do not list yet. */
    font(source: { layout: unknown }, size?: number): this;
  }
}
