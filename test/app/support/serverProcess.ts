import {fork} from 'node:child_process';
import {once} from 'node:events';

/** Starts the real server on a scratch database. Send it one command at a time. */
export async function startServerProcess() {
  const child = fork(require.resolve('./serverMain.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);

  function receiveMessage() {
    return Promise.race([
      once(child, 'message').then(([message]) => message),
      exitCode.then(code =>
        Promise.reject(
          new Error(`The server process exited with code ${code}`),
        ),
      ),
    ]);
  }

  function sendCommand(command, argument) {
    child.send({command, argument});
    return receiveMessage();
  }

  return {
    url: await receiveMessage(),
    createAttendee: (profile = {}) => sendCommand('createAttendee', profile),
    waitForSignInCode: email => sendCommand('waitForSignInCode', email),
    async stop() {
      child.disconnect();
      await exitCode;
    },
  };
}
