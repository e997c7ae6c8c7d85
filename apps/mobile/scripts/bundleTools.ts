/** Metro and hermesc, with the flags that Gradle and Xcode pass in a release build. */
import { execFile } from 'node:child_process';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { APP_DIRECTORY, ROOT_DIRECTORY } from './paths.constants.ts';

const CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
const HERMESC_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
);
const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runProgram = promisify(execFile);

export type NativePlatform = 'ios' | 'android';

interface MetroBundle {
  code: string;
  modulePaths: string[];
}

export async function buildMetroBundle(
  entryFile: string,
  platform: NativePlatform,
  outputPath: string,
): Promise<MetroBundle> {
  const sourceMapPath = `${outputPath}.map`;
  await mkdir(path.dirname(outputPath), { recursive: true });
  await runProgram(
    process.execPath,
    [
      CLI_PATH,
      'bundle',
      `--entry-file=${entryFile}`,
      `--platform=${platform}`,
      '--dev=false',
      '--minify=true',
      `--bundle-output=${outputPath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { cwd: APP_DIRECTORY },
  );
  return {
    code: await readFile(outputPath, 'utf8'),
    modulePaths: JSON.parse(await readFile(sourceMapPath, 'utf8')).sources,
  };
}

export async function compileBytecode(
  inputPath: string,
  outputPath: string,
): Promise<void> {
  const binary = HERMESC_BINARIES[process.platform];
  if (!binary) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  await runProgram(path.join(HERMESC_DIRECTORY, binary), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${outputPath}`,
    inputPath,
  ]);
}
