import path from 'node:path';
import { createContext, runInContext, type Context } from 'node:vm';
import { ROOT_DIRECTORY } from './paths.constants.ts';

/** Returns the workspace's own modules under a dev/ or test/ directory, relative to its root. */
export function findDevModules(modulePaths: string[]): string[] {
  return modulePaths
    .map(modulePath => path.relative(ROOT_DIRECTORY, modulePath))
    .filter(relativePath => {
      const segments = relativePath.split(path.sep);
      return (
        !segments.includes('node_modules') &&
        (segments.includes('dev') || segments.includes('test'))
      );
    });
}

/** Runs `code` in V8 without Node's globals or the built-ins that Hermes lacks. Returns its globals. */
export function executeBundle(code: string): Context {
  const context = createContext();
  runInContext('delete Array.prototype.toSorted; delete Intl.Locale;', context);
  runInContext(code, context, { displayErrors: false });
  return context;
}
