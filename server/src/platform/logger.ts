import pino, {type DestinationStream, type Level, type Logger} from 'pino';

type LoggedError = {
  name: string;
  code: unknown;
  responseCode: unknown;
  stack: string[];
};

/** Omits the message, because pg and SMTP errors quote row values and addresses in it. */
function serialiseError(
  error: Error & {code?: unknown; responseCode?: unknown},
): LoggedError {
  return {
    name: error.name,
    code: error.code,
    responseCode: error.responseCode,
    stack: (error.stack ?? '')
      .split('\n')
      .filter(line => line.startsWith('    at '))
      .map(line => line.trim()),
  };
}

export function createLogger(
  level: Level,
  destination: DestinationStream = pino.destination({sync: false}),
): Logger {
  return pino(
    {level, base: {pid: process.pid}, serializers: {error: serialiseError}},
    destination,
  );
}
