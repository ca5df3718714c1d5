import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { space } from '../../constants/tokens';
import { Row, Stack } from './Layout';
import { List } from './List';

interface SkeletonProps {
  rows?: number;
  /** One block of this height, in place of list rows. */
  height?: number;
  /** Adds the gutter that a `<Screen fill>` lacks. */
  padded?: boolean;
}

const FADE_MS = 800;

export function Skeleton({ rows = 3, height, padded }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: FADE_MS }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[pulse, padded && { padding: space.lg }]}
    >
      {height ? (
        <Stack background="line" rounded="card" style={{ height }} />
      ) : (
        <List>
          {Array.from({ length: rows }, (_, index) => (
            <Row key={index} gap="md" padding="lg">
              <Stack background="line" rounded="field" style={{ width: 36, height: 36 }} />
              <Stack gap="sm" grow>
                <Stack background="line" rounded="tag" style={{ width: '60%', height: 14 }} />
                <Stack background="line" rounded="tag" style={{ width: '35%', height: 12 }} />
              </Stack>
            </Row>
          ))}
        </List>
      )}
    </Animated.View>
  );
}
