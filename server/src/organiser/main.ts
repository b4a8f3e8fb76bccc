import {createInterface} from 'node:readline/promises';
import {systemClock} from '../platform/clock';
import {runOrganiser} from './program';

async function readAnswer(question: string): Promise<string> {
  if (!process.stdin.isTTY) {
    return '';
  }
  const terminal = createInterface(process.stdin, process.stdout);
  return terminal.question(question).finally(() => terminal.close());
}

// npm runs a script in the project's root and puts the caller's directory in INIT_CWD.
function getWorkingDirectory(): string {
  const {npm_lifecycle_event: scriptName, INIT_CWD} = process.env;
  return scriptName === 'organiser' && INIT_CWD ? INIT_CWD : process.cwd();
}

void runOrganiser(process.argv.slice(2), {
  environment: process.env,
  workingDirectory: getWorkingDirectory(),
  clock: systemClock,
  writeOutput: text => process.stdout.write(text),
  writeError: text => process.stderr.write(text),
  readAnswer,
}).then(exitCode => {
  process.exitCode = exitCode;
});
