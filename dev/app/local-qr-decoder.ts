import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';

declare function require(path: string): string;

// In a browser, expo-camera would otherwise fetch its decoder from a CDN.
const decoder = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { locateFile: () => decoder.uri } });
