import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { TEST_LOGIN } from './testLogin';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');

export interface RunningService {
  guideUrl: string;
  deskUrl: string;
  pid: number | undefined;
  /** Resolves to the exit code. */
  stopService(): Promise<number>;
}

/** Starts the production server on free loopback ports. Rejects with its stderr if it exits instead. */
export async function startService(
  databasePath: string,
  environment: Record<string, string> = {},
): Promise<RunningService> {
  const child = spawn(
    process.execPath,
    [path.join(ROOT_DIRECTORY, 'servers/content/dist/server.js')],
    {
      env: {
        ...process.env,
        BOOTHWALK_DATABASE_PATH: databasePath,
        BOOTHWALK_CONTENT_URL: 'https://guide.example',
        BOOTHWALK_CONTENT_HOST: '127.0.0.1',
        BOOTHWALK_CONTENT_PORT: '0',
        BOOTHWALK_DESK_HOST: '127.0.0.1',
        BOOTHWALK_DESK_PORT: '0',
        ...environment,
      },
    },
  );
  const exited = once(child, 'exit');
  const errorOutput = text(child.stderr);
  const [output] = await Promise.race([once(child.stdout, 'data'), exited]);
  const [guideUrl, deskUrl] = String(output).match(/http:\S+/g) ?? [];
  if (!guideUrl || !deskUrl) {
    throw new Error(`Exit code ${child.exitCode}: ${await errorOutput}`);
  }

  async function stopService(): Promise<number> {
    child.kill('SIGTERM');
    const [exitCode] = await exited;
    return exitCode;
  }
  return { guideUrl, deskUrl, pid: child.pid, stopService };
}

/** Runs `npm run content -- <commandArguments>` on the database at `databasePath`. */
export function runContentCommand(
  databasePath: string,
  commandArguments: string[],
  input?: string,
): string {
  return execFileSync(
    process.execPath,
    ['--import', 'tsx', 'servers/content/cli/main.ts', ...commandArguments],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, BOOTHWALK_DATABASE_PATH: databasePath },
      encoding: 'utf8',
      stdio: 'pipe',
      input,
    },
  );
}

export function addTestAccount(databasePath: string): void {
  runContentCommand(
    databasePath,
    ['account', 'add', TEST_LOGIN.username, '--password-stdin'],
    TEST_LOGIN.password,
  );
}
