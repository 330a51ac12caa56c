/** Exports the production bundles, and checks their size and that they hold nothing from dev/. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

type Metadata = Record<string, { bundle: string; assets: { path: string }[] }>;

const MAX_ANDROID_SIZE_MB = 7.2;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'porchlight-export-'));

function readJson<T>(file: string): T {
  return JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));
}

function getMegabytes(files: string[]): number {
  const sizes = [...new Set(files)].map((file) => statSync(path.join(outputDirectory, file)).size);
  return sizes.reduce((sum, size) => sum + size, 0) / 1e6;
}

try {
  // Hermes ships no bytecode compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    'npx',
    ['expo', 'export', '--source-maps', '--output-dir', outputDirectory, ...flags],
    {
      env: { ...process.env, API_URL: 'https://porchlight.example.com' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const { fileMetadata } = readJson<{ fileMetadata: Metadata }>('metadata.json');
  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
    const projectSources = sources.filter((source) => !source.includes('node_modules'));
    if (!projectSources.some((source) => source.endsWith('src/App.tsx'))) {
      throw new Error(`The ${platform} source map does not list src/App.tsx`);
    }
    const devSources = projectSources.filter((source) => /(^|\/)dev\//.test(source));
    if (devSources.length > 0)
      throw new Error(`The ${platform} bundle holds ${devSources.join(', ')}`);
    const bundleMb = getMegabytes([bundle]);
    const assetsMb = getMegabytes(assets.map((asset) => asset.path));
    console.log(`${platform}: bundle ${bundleMb.toFixed(2)} MB, assets ${assetsMb.toFixed(2)} MB`);
    if (platform === 'android' && bundleMb + assetsMb >= MAX_ANDROID_SIZE_MB) {
      throw new Error(`The android bundle and assets must total under ${MAX_ANDROID_SIZE_MB} MB`);
    }
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
