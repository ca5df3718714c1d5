import { COURT_METRES } from '@hanekumi/shared';
import type { ReactElement, ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { fixedColors } from '../../constants/palettes';
import { radius } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { rallyArea, type CourtArea } from './areas';
import { linePath, toPixel, type Projection } from './projection';

const { width, length, centre, net, doublesServiceInset, shortService } = COURT_METRES;

const LINE_METRES = 0.04;
const POST_METRES = 0.2;
const MARKINGS: CourtArea[] = [
  rallyArea(true),
  rallyArea(false),
  [0, doublesServiceInset, width, length - doublesServiceInset],
  [0, net - shortService, width, net + shortService],
  [centre, 0, centre, net - shortService],
  [centre, net + shortService, centre, length],
];
const NET: CourtArea = [-POST_METRES, net, width + POST_METRES, net];

interface CourtProps {
  projection: Projection;
  highlight?: CourtArea;
  /** SVG strokes drawn over the court, in pixels. */
  children?: ReactNode;
}

export function Court({ projection, highlight, children }: CourtProps): ReactElement {
  const { colors } = useTheme();
  const outline = ([x1, y1, x2, y2]: CourtArea): string => {
    const corners = [
      { x: x1, y: y1 },
      { x: x2, y: y1 },
      { x: x2, y: y2 },
      { x: x1, y: y2 },
    ];
    return `${linePath(corners.map((corner) => toPixel(projection, corner)))}Z`;
  };
  const lineWidth = Math.max(1, LINE_METRES * projection.pixelsPerMetre);
  const size = { width: projection.width, height: projection.height };

  return (
    <Svg {...size} aria-hidden>
      <Rect {...size} rx={radius.field} fill={colors.courtSurround} />
      <Path d={outline(rallyArea(true))} fill={colors.court} />
      {highlight && <Path d={outline(highlight)} fill={colors.courtMark} fillOpacity={0.45} />}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={MARKINGS.map(outline).join('')}
          stroke={colors.courtLine}
          strokeWidth={lineWidth}
        />
        <Path d={outline(NET)} stroke={fixedColors.ink} strokeWidth={lineWidth * 3.5} />
        <Path d={outline(NET)} stroke={colors.courtLine} strokeWidth={lineWidth} />
        {children}
      </G>
    </Svg>
  );
}
