import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { prepareZXingModule } from 'zxing-wasm/reader';

// Left to itself, the decoder would fetch its own code from a CDN.
const wasmFile = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmFile) } });

export { readBarcodes as scanCodes } from 'zxing-wasm/reader';
