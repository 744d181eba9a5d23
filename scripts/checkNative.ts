// The parts of a native build that need no SDK: autolinking and React Native's code generator.
import { execFileSync } from 'node:child_process';

function runReactNative(...cliArguments: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    encoding: 'utf8',
    maxBuffer: 64e6,
  });
}

const { dependencies, project } = JSON.parse(runReactNative('config')) as {
  dependencies: object;
  project: { android?: object; ios?: object };
};
if (!project.android || !project.ios) {
  throw new Error('react-native config did not find both native projects');
}
console.log(`Autolinking found ${Object.keys(dependencies).length} native libraries`);

for (const platform of ['android', 'ios']) {
  runReactNative('codegen', '--platform', platform, '--outputPath', `dist/codegen/${platform}`);
  console.log(`Code generation succeeded for ${platform}`);
}
