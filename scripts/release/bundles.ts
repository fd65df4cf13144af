import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

import { runExpo } from '../expo-cli';
import { fromRoot } from '../paths';

type Metadata = { fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }> };

const NOT_FOR_PHONES =
  /^\/?(dev|test|e2e|scripts)\/|^\/?src\/.*__tests__|tesseract|sqlite-wasm|sqlite3-wasm/;
/** Hermes ships no compiler for Linux on Arm. */
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const MOST_ASSET_BYTES = 90_000_000;

function readExported<Json>(file: string): Json {
  return JSON.parse(readFileSync(fromRoot('dist', file), 'utf8'));
}

/** Exports both phones' bundles, and checks what went into them. */
export async function checkBundles(): Promise<void> {
  await runExpo(['export', '-p', 'ios', '-p', 'android', '--source-maps', ...BYTECODE_FLAGS]);

  for (const [platform, { bundle, assets }] of Object.entries(
    readExported<Metadata>('metadata.json').fileMetadata,
  )) {
    const sources = readExported<{ sources: string[] }>(`${bundle}.map`).sources.map((source) =>
      source.replaceAll('\\', '/'),
    );
    assert.ok(sources.includes('/src/app.tsx'), 'The source map does not list the app');
    assert.deepEqual(
      sources.filter((source) => NOT_FOR_PHONES.test(source)),
      [],
    );

    const bytes = assets.reduce((sum, { path }) => sum + statSync(fromRoot('dist', path)).size, 0);
    console.log(
      `${platform}: ${sources.length} modules and ${(bytes / 1e6).toFixed(1)} MB of assets`,
    );
    assert.ok(bytes <= MOST_ASSET_BYTES, 'The bundled content is too large');
  }
}
