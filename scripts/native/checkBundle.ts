import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { readText, runExpoTool, type Platform } from './expoTools';

interface Bundle {
  bytecode: Buffer;
  /** Paths from the repository's root, with a leading slash. */
  sources: string[];
}

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

const FORBIDDEN_SOURCES = [
  /^\/(dev|test|bench|scripts|packages\/server)\//,
  /^\/packages\/.*\.(test|web)\.tsx?$/,
  /^\/node_modules\/(expo-dev-client|leaflet|react-native-web)\//,
];

/** Exports the production entry point for both platforms, and returns the output directory. */
export async function exportBundles(temporaryDirectory: string): Promise<string> {
  const outputDirectory = path.join(temporaryDirectory, 'export');
  await runExpoTool([
    ...['expo', 'export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
    ...['--max-workers', String(availableParallelism()), '--output-dir', outputDirectory],
  ]);
  return outputDirectory;
}

export function readBundle(exportDirectory: string, platform: Platform): Bundle {
  const metadata = JSON.parse(readText(exportDirectory, 'metadata.json')) as ExportMetadata;
  const bundlePath = path.join(exportDirectory, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(readText(`${bundlePath}.map`)) as Pick<Bundle, 'sources'>;
  return { bytecode: readFileSync(bundlePath), sources };
}

export function checkBundle(platform: Platform, { bytecode, sources }: Bundle): void {
  assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC_HEX);
  for (const source of ['index.ts', `widgets/widgetHost.${platform}.ts`]) {
    assert.ok(sources.includes(`/packages/mobile/${source}`), `${platform} bundle lacks ${source}`);
  }
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCES.some((pattern) => pattern.test(source)),
  );
  assert.deepEqual(forbiddenSources, []);

  const megabytes = (bytecode.length / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode from ${sources.length} modules`);
}
