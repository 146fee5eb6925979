/** iOS and Android decode QR codes natively, so only the web needs a decoder. */
export function prepareQrDecoder(): void {}
