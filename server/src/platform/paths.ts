import path from 'node:path';

/** Resolves a path in server/, from both the source tree and the built bundle. */
export function resolveServerPath(relativePath: string): string {
  return path.join(
    path.dirname(require.resolve('@foyer/server/package.json')),
    relativePath,
  );
}
