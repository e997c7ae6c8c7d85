import { hashText } from '../text';

export const SHARED_PLAN_PATH = 'plan';

const FORMAT_VERSION = '1';
const SEPARATOR = '.';
const CHECKSUM_LENGTH = 4;

/** Escapes with "_", because messaging apps re-encode "%". */
function escapeId(id: string): string {
  return id.replace(
    /[^A-Za-z0-9-]/g,
    character => `_${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function unescapeId(text: string): string {
  return text.replace(/_([0-9a-f]{4})/g, (_match, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

/** "1.<id>.<id>.<checksum>" */
export function encodePlan(offeringIds: readonly string[]): string {
  const body = [FORMAT_VERSION, ...offeringIds.map(escapeId)].join(SEPARATOR);
  return body + SEPARATOR + hashText(body, CHECKSUM_LENGTH);
}

/** Null for a truncated, altered or empty code. */
export function decodePlan(code: string): string[] | null {
  const offeringIds = code.split(SEPARATOR).slice(1, -1).map(unescapeId);
  return offeringIds.length > 0 && encodePlan(offeringIds) === code
    ? [...new Set(offeringIds)]
    : null;
}

/** The plan is in the fragment, which a browser sends to no server. */
export function createPlanLink(
  guideUrl: string,
  offeringIds: readonly string[],
): string {
  return `${guideUrl}/${SHARED_PLAN_PATH}#${encodePlan(offeringIds)}`;
}
