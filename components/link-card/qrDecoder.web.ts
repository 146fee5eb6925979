import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderModule from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points expo-camera's decoder at the bundled WebAssembly file instead of its default CDN. */
export function prepareQrDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderModule).uri } });
}
