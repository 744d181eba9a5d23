// Builds the release bundles of both platforms into dist/, and checks what they contain.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { phonePlatforms, readBundleSources, type PhonePlatform } from './readBundleSources';

const FORBIDDEN_SOURCE = /^(dev|test|e2e|server)\/|node_modules\/(react-native-web|react-dom)\/|\.test\.tsx?$/;

const hermesDirectories: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const hermesCompiler = `node_modules/hermes-compiler/hermesc/${hermesDirectories[process.platform]}/hermesc`;

function bundlePlatform(platform: PhonePlatform): void {
  const outputDirectory = `dist/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  const bundleOptions = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': outputDirectory,
  };
  const bundleArguments = Object.entries(bundleOptions).map(([name, value]) => `--${name}=${value}`);
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...bundleArguments], {
    stdio: 'inherit',
  });

  const forbiddenSources = readBundleSources(platform).filter(source => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains development code:\n${forbiddenSources.join('\n')}`);
  }

  // As in a native release build, debug information goes to a source map instead of the bytecode.
  execFileSync(hermesCompiler, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  console.log(`${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}

// These bundles are only inspected, so any valid address serves.
process.env.TIEMLOC_API_URL ??= 'https://api.example.com';
phonePlatforms.forEach(bundlePlatform);
