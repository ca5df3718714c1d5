import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { palettes, type ColorName } from '../constants/palettes';
import { buildRacketSvg } from '../constants/racketIcon';
import { radius, space } from '../constants/tokens';
import type { ActionContent, GridContent, SummaryContent, WidgetIcon } from './widgetContent';

// The library calls these components as plain functions, so they cannot use hooks or fragments.
// A widget's size is fixed, so only text that can be truncated follows the system's font scale.

type Colors = Record<ColorName, HexColor>;

interface LayoutProps<Content> {
  content: Content;
  colors: Colors;
}

interface GlyphProps extends Pick<WidgetIcon, 'icon'> {
  size: number;
  color: HexColor;
}

const styles = {
  card: { width: 'match_parent', height: 'match_parent', borderRadius: radius.sheet },
  heading: { flexDirection: 'row', alignItems: 'center', flexGap: space.xs },
  body: { flex: 1, height: 0, justifyContent: 'flex-end' },
  figure: { flexDirection: 'row', flexGap: space.xs },
  gridRow: { flex: 1, height: 0, width: 'match_parent', flexDirection: 'row' },
  action: {
    flex: 1,
    width: 0,
    height: 'match_parent',
    alignItems: 'center',
    justifyContent: 'center',
    flexGap: 2,
  },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
} satisfies Record<string, FlexWidgetStyle>;

function Glyph({ icon, size, color }: GlyphProps): ReactElement {
  if (icon === 'badminton-racket') {
    return <SvgWidget svg={buildRacketSvg(color)} style={{ width: size, height: size }} />;
  }
  return (
    <TextWidget
      text={String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[icon]))}
      allowFontScaling={false}
      style={{ fontFamily: 'MaterialCommunityIcons', fontSize: size, color }}
    />
  );
}

function Figure({ content, colors }: LayoutProps<SummaryContent>): ReactElement {
  return (
    <FlexWidget style={styles.figure}>
      <TextWidget
        text={content.value}
        allowFontScaling={false}
        style={{ fontSize: content.unit ? 40 : 28, fontWeight: '700', color: colors.text }}
      />
      <TextWidget
        text={content.unit}
        maxLines={1}
        allowFontScaling={false}
        style={{ fontSize: 14, fontWeight: '600', color: colors.text }}
      />
    </FlexWidget>
  );
}

function Badge({ content, colors }: LayoutProps<SummaryContent>): ReactElement {
  return (
    <TextWidget
      text={content.badge}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontSize: 12,
        fontWeight: '600',
        color: colors[content.badgeTone],
        backgroundColor: colors[`${content.badgeTone}Tint`],
        borderRadius: radius.tag,
        marginTop: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: 2,
      }}
    />
  );
}

function SummaryLayout({ content, colors }: LayoutProps<SummaryContent>): ReactElement {
  const { heading, value, unit, detail, badge } = content;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      // The widget is drawn as a bitmap, so a screen reader gets only this label.
      accessibilityLabel={[heading, value, unit, detail, badge].filter(Boolean).join(' ')}
      style={{ ...styles.card, padding: space.md, backgroundColor: colors.card }}
    >
      <FlexWidget style={styles.heading}>
        <Glyph icon={content.icon} size={16} color={colors.brand} />
        <TextWidget
          text={heading}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 13, fontWeight: '600', color: colors.brand }}
        />
      </FlexWidget>
      <FlexWidget style={styles.body}>
        {value !== '' && <Figure content={content} colors={colors} />}
        <TextWidget
          text={detail}
          maxLines={value && badge ? 1 : 3}
          truncate="END"
          style={{ fontSize: 14, color: colors.secondary }}
        />
        {badge !== '' && <Badge content={content} colors={colors} />}
      </FlexWidget>
    </FlexWidget>
  );
}

function ActionTile({ content, colors }: LayoutProps<ActionContent>): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.label}
      style={styles.action}
    >
      <FlexWidget style={{ ...styles.tile, backgroundColor: colors.brandTint }}>
        <Glyph icon={content.icon} size={22} color={colors.brand} />
      </FlexWidget>
      <TextWidget
        text={content.label}
        maxLines={1}
        allowFontScaling={false}
        style={{
          width: 'match_parent',
          height: 18,
          fontSize: 12,
          fontWeight: '600',
          textAlign: 'center',
          adjustsFontSizeToFit: true,
          color: colors.text,
        }}
      />
    </FlexWidget>
  );
}

function GridLayout({ content, colors }: LayoutProps<GridContent>): ReactElement {
  return (
    <FlexWidget style={{ ...styles.card, padding: space.xs, backgroundColor: colors.card }}>
      {content.rows.map((row, rowIndex) => (
        <FlexWidget key={rowIndex} style={styles.gridRow}>
          {row.map((action) => (
            <ActionTile key={action.url} content={action} colors={colors} />
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

function Layout({ content, colors }: LayoutProps<SummaryContent | GridContent>): ReactElement {
  if ('rows' in content) return <GridLayout content={content} colors={colors} />;
  return <SummaryLayout content={content} colors={colors} />;
}

/** Renders both themes. The launcher shows the one that matches the system. */
export function renderAndroidWidget(content: SummaryContent | GridContent): WidgetRepresentation {
  return {
    light: <Layout content={content} colors={palettes.light as Colors} />,
    dark: <Layout content={content} colors={palettes.dark as Colors} />,
  };
}
