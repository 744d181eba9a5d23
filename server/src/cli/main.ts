import { runCli } from './runCli';

process.exitCode = await runCli(process.argv.slice(2), {
  environment: process.env,
  writeOutput: text => process.stdout.write(text),
  writeError: text => process.stderr.write(text),
});
