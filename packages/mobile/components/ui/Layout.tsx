import { Children, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import type { ColorName } from '../../constants/palettes';
import { space, type radius, type Space } from '../../constants/tokens';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { Deferred } from './Deferred';
import {
  alignStyles,
  gapStyles,
  justifyStyles,
  paddingStyles,
  radiusStyles,
  useColorStyles,
} from './tokenStyles';

export interface StackProps extends ViewProps {
  ref?: Ref<View>;
  gap?: Space;
  padding?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  grow?: boolean;
  background?: ColorName;
  rounded?: keyof typeof radius;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap' },
  divider: { height: 1 },
});

export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  grow,
  background,
  rounded,
  style,
  ...rest
}: StackProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <View
      {...rest}
      style={[
        gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        padding && paddingStyles[padding],
        grow && styles.grow,
        background && colorStyles.background[background],
        rounded && radiusStyles[rounded],
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Stack
      gap="sm"
      align="center"
      {...rest}
      style={[wrap ? styles.wrappingRow : styles.row, style]}
    />
  );
}

/** A `Row` of children that share its width. At large text sizes, each takes a line of its own. */
export function ResponsiveRow({ children, ...rest }: StackProps): ReactElement {
  const isLargeText = useIsLargeText();
  if (!isLargeText) return <Row {...rest}>{children}</Row>;
  return (
    <Stack gap="sm" {...rest} align="stretch">
      {Children.map(children, (child) => (child ? <Row>{child}</Row> : null))}
    </Stack>
  );
}

interface GridProps {
  /** The most columns. */
  columns: number;
  /** Columns are dropped until each is at least this wide. */
  minItemWidth?: number;
  gap?: Space;
  /** Later items mount just after the first frame. */
  initialItemCount?: number;
  children: ReactNode;
}

export function Grid(props: GridProps): ReactElement {
  const { columns, minItemWidth, gap = 'md', initialItemCount = Infinity, children } = props;
  const { width, onLayout } = useMeasuredSize();
  const fitting = minItemWidth ? Math.floor(width / (minItemWidth + space[gap])) : columns;
  const count = Math.max(1, Math.min(columns, fitting));
  // Rounded down, or three thirds can add up to more than the row and wrap.
  const percent = Math.floor(10_000 / count) / 100;
  const half = space[gap] / 2;
  return (
    <View onLayout={onLayout} style={[styles.wrappingRow, { margin: -half }]}>
      {Children.map(children, (child, index) =>
        child ? (
          <Deferred when={index >= initialItemCount}>
            <View style={{ width: `${percent}%`, padding: half }}>{child}</View>
          </Deferred>
        ) : null,
      )}
    </View>
  );
}

export function Divider(): ReactElement {
  return <Stack background="line" style={styles.divider} />;
}
