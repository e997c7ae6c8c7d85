import { normalizeBoothNumber, type LatLng } from '../content';
import { getNameKey } from '../text';
import type { Draft, Position } from './draft.schema';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = String.raw`([-+]?${NUMBER})\s*(?:[°º]\s*(?:(${NUMBER})['′’]\s*(?:(${NUMBER})["″”])?)?)?\s*([NSEW])?`;
const ANGLE_PATTERN = new RegExp(`^${ANGLE}$`, 'i');
const PAIR_PATTERN =
  /^(.+?[NS])[\s,;]*(.+[EW])$|^([^\s,;]+)[\s,;]+([^\s,;]+)$/i;
const MAP_LINK_PATTERN = /^https?:.*?(-?\d+\.\d+)(?:,|%2C|\/)(-?\d+\.\d+)/i;

/** Reads "-87.6", "87,6 W" or 87°36'0"W. Returns null if it is unreadable or beyond `maxDegrees`. */
export function parseDegrees(text: string, maxDegrees: number): number | null {
  const match = ANGLE_PATTERN.exec(
    text.trim().replace('−', '-').replace(',', '.'),
  );
  if (!match) {
    return null;
  }
  const [, degrees = '', minutes = 0, seconds = 0, hemisphere = ''] = match;
  const magnitude =
    Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (magnitude > maxDegrees) {
    return null;
  }
  return degrees.startsWith('-') || /[SW]/i.test(hemisphere)
    ? -magnitude
    : magnitude;
}

/** Reads a latitude and longitude as map apps copy them, or from a map link. */
export function parseCoordinates(text: string): LatLng | null {
  const trimmed = text.trim().replace(/^\((.*)\)$/, '$1');
  const match = MAP_LINK_PATTERN.exec(trimmed) ?? PAIR_PATTERN.exec(trimmed);
  const [latText = '', lngText = ''] = match?.slice(1).filter(Boolean) ?? [];
  const lat = parseDegrees(latText, 90);
  const lng = parseDegrees(lngText, 180);
  return lat === null || lng === null ? null : { lat, lng };
}

export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat}, ${lng}`;
}

export function toCoordinatesPosition({ lat, lng }: LatLng): Position {
  return { type: 'coordinates', lat, lng };
}

/** Reads "beside booth 40", an area's name, "west end" or coordinates. Null if it is none of them. */
export function parsePosition(
  text: string,
  { booths, areas }: Draft,
): Position | null {
  const subject = text.replace(
    /^((beside|next to|near|behind|after|by|at|in|on) )?(the )?/i,
    '',
  );
  const key = getNameKey(subject);
  const area = areas.find(({ name }) =>
    [key, `the${key}`, getNameKey(text)].includes(getNameKey(name)),
  );
  if (area) {
    return { type: 'inArea', areaId: area.id };
  }
  if (key === 'westend' || key === 'eastend') {
    return { type: 'streetEnd', end: key === 'westend' ? 'west' : 'east' };
  }
  const boothNumber = normalizeBoothNumber(subject);
  const booth = booths.find(({ number }) => number === boothNumber);
  if (booth) {
    return { type: 'besideBooth', boothId: booth.id };
  }
  const coordinates = parseCoordinates(text);
  return coordinates && toCoordinatesPosition(coordinates);
}

/** The inverse of `parsePosition`. */
export function formatPosition(
  position: Position,
  { booths, areas }: Draft,
): string {
  switch (position.type) {
    case 'coordinates':
      return formatCoordinates(position);
    case 'besideBooth':
      return `beside booth ${booths.find(({ id }) => id === position.boothId)?.number}`;
    case 'inArea':
      return `in ${areas.find(({ id }) => id === position.areaId)?.name}`;
    case 'streetEnd':
      return `${position.end} end`;
  }
}
