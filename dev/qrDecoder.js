import { Asset } from 'expo-asset';
import decoderModule from 'zxing-wasm/reader/zxing_reader.wasm';

/** In a browser, expo-camera would download its QR decoder from a CDN. This serves a local copy. */
export async function prepareQrDecoder() {
  // The package needs DOM classes at import, so a phone must never evaluate it.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderModule).uri } });
}
