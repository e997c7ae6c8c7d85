import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY } from '../scripts/paths.constants';

/** Every path in this module is relative to apps/mobile. */
export function resolvePath(...segments) {
  return path.resolve(APP_DIRECTORY, ...segments);
}

export function hasFile(...segments) {
  return existsSync(resolvePath(...segments));
}

export function readText(...segments) {
  return readFileSync(resolvePath(...segments), 'utf8');
}

export function readXml(...segments) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(...segments), 'text/xml');
}

export function findElements(parent, tagName) {
  return [...parent.getElementsByTagName(tagName)];
}

/** Returns the attributes of each `tagName` element under `parent`, as plain objects. */
export function findAttributes(parent, tagName) {
  return findElements(parent, tagName).map(element =>
    Object.fromEntries(
      [...element.attributes].map(({ name, value }) => [name, value]),
    ),
  );
}
