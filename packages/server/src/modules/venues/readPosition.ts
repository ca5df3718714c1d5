import type { Position } from '@hanekumi/shared';

const DECIMAL = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;
const DEGREES_MINUTES_SECONDS = /^(\d+)[°度](\d+)['′’分](\d+(?:\.\d+)?)(?:["”秒]|′′|'')?$/;

/** Reads 34.8263, 34,8263, 北緯34.8263度 or 34°49′35″N. */
export function readDegrees(written: string): number | undefined {
  const text = written
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/^(北緯|東経|[NE])|[°度]?[NE]?$/g, '')
    .replace(',', '.');
  if (DECIMAL.test(text)) return Number(text);
  const [, degrees, minutes, seconds] = DEGREES_MINUTES_SECONDS.exec(text) ?? [];
  return degrees ? Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600 : undefined;
}

/** Reads "latitude, longitude", as a maps app copies it. */
export function readPosition(written: string): Position | undefined {
  const parts = written.normalize('NFKC').match(/[^\s,、/()]+/g) ?? [];
  const [lat, lng] = parts.map(readDegrees);
  return parts.length === 2 && lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
}
