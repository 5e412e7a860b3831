import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const PLATFORMS = ['ios', 'android'];
/** Every phone bundle holds this module. Finding it shows that the source paths are understood. */
const REQUIRED_MODULE = path.join(REPOSITORY_ROOT, 'src/platform/createPlatformServices.ts');
const DEV_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev', path.sep);

interface Bundle {
  platform: string;
  modulePaths: string[];
}

function readBundle(projectRoot: string, outputDirectory: string, platform: string): Bundle {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return { platform, modulePaths: sources.map((source) => path.join(projectRoot, source)) };
}

function exportBundles(projectRoot: string): Bundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dropline-bundles-'));
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory],
    // The Hermes compiler has no build for Linux on Arm.
    ...['--no-bytecode', '--no-minify', '--source-maps'],
  ];
  try {
    execFileSync('npx', ['expo', 'export', ...options], {
      cwd: projectRoot,
      env: { ...process.env, EXPO_OFFLINE: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    return PLATFORMS.map((platform) => readBundle(projectRoot, outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function checkBundle({ platform, modulePaths }: Bundle, entry: 'production' | 'simulated'): void {
  const label = `The ${entry} ${platform} bundle`;
  if (!modulePaths.includes(REQUIRED_MODULE)) throw new Error(`${label} lacks ${REQUIRED_MODULE}`);

  const devPaths = modulePaths.filter((modulePath) => modulePath.startsWith(DEV_DIRECTORY));
  if (entry === 'production' && devPaths.length > 0) {
    throw new Error(`${label} contains development code: ${devPaths.join(', ')}`);
  }
  console.log(`${label} has ${modulePaths.length} modules, ${devPaths.length} of them from dev/`);
}

for (const bundle of exportBundles(REPOSITORY_ROOT)) checkBundle(bundle, 'production');
for (const bundle of exportBundles(path.join(DEV_DIRECTORY, 'phone'))) {
  checkBundle(bundle, 'simulated');
}
