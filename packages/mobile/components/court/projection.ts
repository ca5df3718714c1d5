import { COURT_METRES, type CourtPoint } from '@hanekumi/shared';

const { width: COURT_WIDTH, length: COURT_LENGTH } = COURT_METRES;

export interface Pixel {
  x: number;
  y: number;
}

/** How the court lies on the screen. It is always to scale. */
export interface Projection {
  width: number;
  height: number;
  pixelsPerMetre: number;
  surround: number;
  /** Turned a quarter, with the near half on the right. */
  sideways: boolean;
}

/** The largest court that fits the room, lying along its longer side. */
export function fitCourt(
  room: { width: number; height: number },
  surround: number = COURT_METRES.surround,
): Projection {
  const sideways = room.width > room.height;
  const across = (sideways ? COURT_LENGTH : COURT_WIDTH) + 2 * surround;
  const down = (sideways ? COURT_WIDTH : COURT_LENGTH) + 2 * surround;
  const pixelsPerMetre = Math.min(room.width / across, room.height / down);
  return {
    width: across * pixelsPerMetre,
    height: down * pixelsPerMetre,
    pixelsPerMetre,
    surround,
    sideways,
  };
}

export function toPixel(
  { pixelsPerMetre, surround, sideways }: Projection,
  { x, y }: CourtPoint,
): Pixel {
  const pixels = (metres: number): number => (metres + surround) * pixelsPerMetre;
  return sideways ? { x: pixels(y), y: pixels(COURT_WIDTH - x) } : { x: pixels(x), y: pixels(y) };
}

/** To the nearest centimetre. */
export function toCourtPoint(
  { pixelsPerMetre, surround, sideways }: Projection,
  pixel: Pixel,
): CourtPoint {
  const across = pixel.x / pixelsPerMetre - surround;
  const down = pixel.y / pixelsPerMetre - surround;
  const [x, y] = sideways ? [COURT_WIDTH - down, across] : [across, down];
  return { x: Math.round(x * 100) / 100, y: Math.round(y * 100) / 100 };
}

/** SVG path data for an open arrowhead whose tip is `gap` short of `to`. */
export function arrowHead(from: Pixel, to: Pixel, gap: number): string {
  'worklet';
  const heading = Math.atan2(to.y - from.y, to.x - from.x);
  const x = to.x - gap * Math.cos(heading);
  const y = to.y - gap * Math.sin(heading);
  const barb = (turn: number): string =>
    `${x - 11 * Math.cos(heading + turn)} ${y - 11 * Math.sin(heading + turn)}`;
  return `M${barb(0.5)}L${x} ${y}L${barb(-0.5)}`;
}

export function linePath(points: Pixel[]): string {
  'worklet';
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

export function arrowPath(from: Pixel, to: Pixel): string {
  'worklet';
  return linePath([from, to]) + arrowHead(from, to, 0);
}
