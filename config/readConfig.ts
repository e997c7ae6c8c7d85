import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { configSchema, type Config } from './config.schema.ts';

type Sections = Record<string, Record<string, unknown>>;

/** "content", "url" gives BOOTHWALK_CONTENT_URL. */
function getVariableName(...keys: string[]): string {
  return ['boothwalk', ...keys]
    .join('_')
    .replace(/[A-Z]/g, '_$&')
    .toUpperCase();
}

/** Merges the YAML files in `<rootDirectory>/config` with `environment`. Throws on a wrong setting. */
export function readConfig(
  rootDirectory: string,
  environment: Record<string, string | undefined> = process.env,
): Config {
  const sections: Sections = {};
  for (const name of ['base', environment.NODE_ENV ?? 'production', 'local']) {
    const filePath = path.join(rootDirectory, 'config', `${name}.yml`);
    const overrides: Sections | null = existsSync(filePath)
      ? parse(readFileSync(filePath, 'utf8'))
      : null;
    for (const [sectionName, settings] of Object.entries(overrides ?? {})) {
      sections[sectionName] = { ...sections[sectionName], ...settings };
    }
  }
  for (const [sectionName, settings] of Object.entries(sections)) {
    for (const key of Object.keys(settings)) {
      settings[key] =
        environment[getVariableName(sectionName, key)] || settings[key];
    }
  }

  const result = configSchema.safeParse(sections);
  if (!result.success) {
    const details = result.error.issues.map(
      ({ path: [sectionName, key], message }) => {
        const value = sections[String(sectionName)]?.[String(key)];
        const name = [sectionName, key].filter(Boolean).join('.');
        return value === undefined
          ? `${name}: ${message}`
          : `${name} = ${JSON.stringify(value)}: ${message}`;
      },
    );
    throw new Error(`Invalid setting ${details.join('\nInvalid setting ')}`);
  }
  return result.data;
}
