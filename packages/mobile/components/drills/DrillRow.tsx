import { shuttleTrack, type RecordOf } from '@hanekumi/shared';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';
import { fixedColors } from '../../constants/palettes';
import { useTheme } from '../../hooks/useTheme';
import { Court } from '../court/Court';
import { fitCourt, linePath, toPixel } from '../court/projection';
import { ListRow } from '../ui';

const THUMBNAIL = fitCourt({ width: 104, height: 60 });

type DrillRowProps = { drill: RecordOf<'drill'> } & Pick<
  ComponentProps<typeof ListRow>,
  'onPress' | 'actions'
>;

export function DrillRow({ drill: { name, board }, ...row }: DrillRowProps): ReactElement {
  const { t } = useTranslation('drills');
  const { colors } = useTheme();
  const thumbnail = (
    <Court projection={THUMBNAIL}>
      <Path
        d={linePath(shuttleTrack(board).map((point) => toPixel(THUMBNAIL, point)))}
        stroke={colors.courtMark}
        strokeWidth={2}
      />
      {board.players.map((player, index) => {
        const { x, y } = toPixel(THUMBNAIL, player);
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={4}
            fill={fixedColors.white}
            stroke={fixedColors.ink}
          />
        );
      })}
    </Court>
  );
  return (
    <ListRow
      {...row}
      leading={thumbnail}
      title={name}
      subtitle={t('shots', { count: board.path.length })}
    />
  );
}
