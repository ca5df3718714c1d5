import type { Position, VenueCluster, VenuePin } from '@hanekumi/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/palettes';
import { space, TOUCH_TARGET } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Icon, Stack, Text } from '../ui';
import type { MapMarker } from './mapCanvasProps';
import { LABELLED_MARKER_SIZE, MARKER_SIZE } from './selectLabelledPins';
import { venueKindLooks } from './venueKindLooks';

type MarkerLook = Omit<MapMarker, 'label' | 'onPress'>;

const styles = StyleSheet.create({
  name: { maxWidth: '100%', paddingHorizontal: space.xs },
});

interface DiscProps {
  size: number;
  fill: ColorName;
  ring: ColorName;
  children?: ReactNode;
}

function Disc({ size, fill, ring, children }: DiscProps): ReactElement {
  const { colors } = useTheme();
  const disc = { width: size, height: size, borderWidth: 2, borderColor: colors[ring] };
  return (
    <Stack align="center" justify="center" collapsable={false} style={MARKER_SIZE}>
      <Stack align="center" justify="center" background={fill} rounded="round" style={disc}>
        {children}
      </Stack>
    </Stack>
  );
}

export function pinMarker({ id, kind, name, lat, lng }: VenuePin, isLabelled: boolean): MarkerLook {
  const { icon, tone } = venueKindLooks[kind];
  const size = isLabelled ? LABELLED_MARKER_SIZE : MARKER_SIZE;
  const content = (
    <Stack gap="none" align="center" collapsable={false} style={size}>
      <Disc size={38} fill={tone} ring="card">
        <Icon name={icon} size={20} tone="onSolid" />
      </Disc>
      {isLabelled && (
        <Stack background="card" rounded="tag" style={styles.name}>
          <Text variant="tag" align="center" numberOfLines={2} allowFontScaling={false}>
            {name}
          </Text>
        </Stack>
      )}
    </Stack>
  );
  return { key: `${id} ${kind} ${isLabelled}`, lat, lng, ...size, content };
}

export function clusterMarker({ lat, lng, count }: VenueCluster): MarkerLook {
  const content = (
    <Disc size={count < 100 ? 38 : TOUCH_TARGET} fill="brandTint" ring="brand">
      <Text variant={count < 1000 ? 'label' : 'tag'} tone="brand" digits allowFontScaling={false}>
        {count}
      </Text>
    </Disc>
  );
  return { key: `${lat} ${lng} ${count}`, lat, lng, ...MARKER_SIZE, content };
}

export function myPositionMarker(position: Position): MarkerLook {
  return {
    key: 'me',
    ...position,
    ...MARKER_SIZE,
    content: <Disc size={20} fill="male" ring="card" />,
  };
}
