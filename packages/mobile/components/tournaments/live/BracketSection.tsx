import {
  winnerOfMatch,
  type BracketLayout,
  type BracketMetrics,
  type LiveMatch,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import { BracketBox } from './BracketBox';
import type { LiveDivisionProps } from './liveProps';

interface BracketSectionProps extends LiveDivisionProps {
  layout: BracketLayout;
  metrics: BracketMetrics;
  onOpenMatch: (match: LiveMatch) => void;
}

/** Android rasterises each `Svg` at its full size, so there is one per column gap, not one overall. */
function Connectors({ layout, metrics, ownEntrantIds }: BracketSectionProps): ReactElement[] {
  const { colors } = useTheme();
  const { columns, links, height } = layout;

  function renderLink({ from, path }: BracketLayout['links'][number]): ReactElement {
    const isOwnWin = ownEntrantIds.includes(winnerOfMatch(from) ?? '');
    return (
      <Path
        key={from.number}
        d={path}
        fill="none"
        stroke={isOwnWin ? colors.brand : colors.outline}
        strokeWidth={isOwnWin ? 3 : 1}
      />
    );
  }

  return columns.slice(0, -1).map(({ round, x }) => {
    const left = x + metrics.boxWidth;
    return (
      <Svg
        key={round}
        aria-hidden
        width={metrics.columnGap}
        height={height}
        viewBox={`${left} 0 ${metrics.columnGap} ${height}`}
        style={{ position: 'absolute', left }}
      >
        {links.filter(({ from }) => from.round === round).map(renderLink)}
      </Svg>
    );
  });
}

export function BracketSection(props: BracketSectionProps): ReactElement {
  const { division, ownEntrantIds, layout, metrics, onOpenMatch } = props;
  return (
    <View style={{ width: layout.width, height: layout.height }}>
      <Connectors {...props} />
      {layout.boxes.map(({ match, x, y }, index) => (
        <BracketBox
          // An index key lets the list reuse these views when it recycles the section.
          key={index}
          division={division}
          ownEntrantIds={ownEntrantIds}
          match={match}
          frame={{ left: x, top: y, width: metrics.boxWidth, height: metrics.boxHeight }}
          onPress={() => onOpenMatch(match)}
        />
      ))}
    </View>
  );
}
