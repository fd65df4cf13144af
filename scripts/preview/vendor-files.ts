import { cpSync } from 'node:fs';

import { fromRoot } from '../paths';

const PACKAGE_FOLDERS = {
  sqlite: '@sqlite.org/sqlite-wasm/dist',
  tesseract: 'tesseract.js/dist',
  'tesseract-core': 'tesseract.js-core',
  'tesseract-english': '@tesseract.js-data/eng/4.0.0_best_int',
};

/** Puts the WebAssembly builds that the preview loads at run time where its server finds them. */
export function copyVendorFiles(): void {
  for (const [name, folder] of Object.entries(PACKAGE_FOLDERS)) {
    cpSync(fromRoot('node_modules', folder), fromRoot('dev/public/vendor', name), {
      recursive: true,
    });
  }
}
