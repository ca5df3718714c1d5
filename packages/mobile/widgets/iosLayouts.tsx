import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { palettes as appPalettes } from '../constants/palettes';
import type { GridContent, SummaryContent } from './widgetContent';

// Babel turns each 'widget' function into a string that the widget extension evaluates. It can use
// only its arguments and @expo/ui, so the layouts share no helpers and take colours as props.

/** Both props are absent while iOS renders a placeholder. */
export interface LayoutProps<Content> {
  content?: Content;
  palettes?: typeof appPalettes;
}

export function SummaryLayout(
  { content, palettes }: LayoutProps<SummaryContent>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!content || !palettes) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;
  const colors = environment.colorScheme === 'dark' ? palettes.dark : palettes.light;
  // A tinted home screen paints every opaque colour alike, which would hide text on a fill.
  const isFullColor = environment.widgetRenderingMode === 'fullColor';
  const badgeFill = isFullColor ? colors[`${content.badgeTone}Tint`] : 'clear';

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        lineLimit(1),
        minimumScaleFactor(0.7),
        dynamicTypeSize({ max: 'xxLarge' }),
        padding({ all: 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
        accessibilityElement('combine'),
        containerBackground(colors.card, 'widget'),
        widgetURL(content.url),
      ]}
    >
      <HStack spacing={4} modifiers={[foregroundStyle(colors.brand)]}>
        <Image systemName={content.symbol} size={13} modifiers={[accessibilityHidden()]} />
        <Text modifiers={[font({ textStyle: 'footnote', weight: 'semibold' })]}>
          {content.heading}
        </Text>
      </HStack>
      <Spacer minLength={0} />
      {content.value !== '' && (
        <HStack
          alignment="firstTextBaseline"
          spacing={4}
          modifiers={[foregroundStyle(colors.text)]}
        >
          <Text modifiers={[font({ size: content.unit ? 44 : 30, weight: 'bold' })]}>
            {content.value}
          </Text>
          <Text modifiers={[font({ textStyle: 'subheadline', weight: 'semibold' })]}>
            {content.unit}
          </Text>
        </HStack>
      )}
      <Text
        modifiers={[
          font({ textStyle: 'subheadline' }),
          foregroundStyle(colors.secondary),
          lineLimit(content.value ? 2 : 3),
        ]}
      >
        {content.detail}
      </Text>
      {content.badge !== '' && (
        <HStack
          modifiers={[
            padding({ horizontal: 8, vertical: 3 }),
            background(badgeFill, shapes.roundedRectangle({ cornerRadius: 6 })),
            padding({ top: 4 }),
          ]}
        >
          <Text
            modifiers={[
              font({ textStyle: 'caption', weight: 'semibold' }),
              foregroundStyle(colors[content.badgeTone]),
            ]}
          >
            {content.badge}
          </Text>
        </HStack>
      )}
    </VStack>
  );
}

export function GridLayout(
  { content, palettes }: LayoutProps<GridContent>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!content || !palettes) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;
  const colors = environment.colorScheme === 'dark' ? palettes.dark : palettes.light;
  const tileFill = environment.widgetRenderingMode === 'fullColor' ? colors.brandTint : 'clear';

  return (
    <VStack
      spacing={8}
      modifiers={[padding({ all: 8 }), containerBackground(colors.card, 'widget')]}
    >
      {content.rows.map((row, rowIndex) => (
        <HStack key={rowIndex} spacing={2}>
          {row.map((action) => (
            <Link
              key={action.url}
              destination={action.url}
              modifiers={[accessibilityLabel(action.label)]}
            >
              <VStack spacing={3} modifiers={[frame({ maxWidth: Infinity })]}>
                <HStack
                  modifiers={[
                    frame({ width: 40, height: 40 }),
                    background(tileFill, shapes.roundedRectangle({ cornerRadius: 12 })),
                  ]}
                >
                  <Image systemName={action.symbol} size={18} color={colors.brand} />
                </HStack>
                <Text
                  modifiers={[
                    font({ size: 12, weight: 'semibold' }),
                    foregroundStyle(colors.text),
                    lineLimit(1),
                    minimumScaleFactor(0.8),
                  ]}
                >
                  {action.label}
                </Text>
              </VStack>
            </Link>
          ))}
        </HStack>
      ))}
    </VStack>
  );
}
