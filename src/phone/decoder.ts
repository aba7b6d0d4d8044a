import { siteFile } from './browser/base-url';

/** Makes expo-camera decode with our own copy of zxing. Rejects if it cannot be loaded. */
export async function prepareDecoder(): Promise<void> {
  const { BarcodeDetector, prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides: OVERRIDES, fireImmediately: true });
  } catch (error) {
    purgeZXingModule();
    throw error;
  }
  // expo-camera prefers a browser's own detector, which on some systems reads few formats or none.
  Object.assign(globalThis, { BarcodeDetector });
}

const OVERRIDES = { locateFile: (): string => siteFile('zxing_reader.wasm') };
