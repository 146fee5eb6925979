/** iOS and Android decode QR codes natively, so only the web needs a decoder. */
export async function prepareQrDecoder(): Promise<void> {}
