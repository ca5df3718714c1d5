import vm from 'node:vm';
import { palettes } from '@hanekumi/mobile/constants/palettes';
import { widgetHost } from '@hanekumi/mobile/widgets/widgetHost';
import { widgets } from 'expo-widgets';
import { buildTimelines } from '../app/widgetFixtures';
import { createWidgetRuntime } from '../app/widgetRuntime';

const WIDGET_NAMES = ['NextEvent', 'QuickActions', 'Restring', 'MonthMatches'];

let runtime;
beforeAll(async () => {
  runtime = await createWidgetRuntime();
  widgetHost.setTimelines(buildTimelines());
});

const getEntries = (name) => widgets[name].updateTimeline.mock.lastCall[0];

/** Evaluates the layout as the extension does, without access to the app's modules. */
function renderWidget(name, { props = getEntries(name)[0].props, colorScheme = 'light' } = {}) {
  runtime.__expoWidgetLayout = vm.runInContext(`(${widgets[name].layout})`, runtime);
  return runtime.__expoWidgetRender(props, { colorScheme, widgetRenderingMode: 'fullColor' });
}

function findNodes(node, type) {
  const children = [node.props.children].flat().filter(Boolean);
  const descendants = children.flatMap((child) => findNodes(child, type));
  return node.type === type ? [node, ...descendants] : descendants;
}

const findModifier = (node, type) => node.props.modifiers.find(({ $type }) => $type === type);

test.each([
  ['NextEvent', ['Tomorrow', '19:00', 'Evening practice', 'Attending']],
  ['Restring', ['Since restring', '12', 'days', 'Main racket']],
  ['MonthMatches', ['This month', '2', 'matches', '1 won, 1 lost']],
])('%s renders its texts in order', (name, expected) => {
  const texts = findNodes(renderWidget(name), 'TextView').map(({ props }) => props.text);
  expect(texts.filter(Boolean)).toEqual(expected);
});

test('a summary widget opens its screen', () => {
  const { url } = findModifier(renderWidget('NextEvent'), 'widgetURL');
  expect(url).toBe('hanekumi://events/practice');
});

test('QuickActions renders each row of actions as links', () => {
  const destinations = renderWidget('QuickActions').props.children.map((row) =>
    findNodes(row, 'LinkView').map(({ props }) => props.destination),
  );
  const { rows } = buildTimelines().QuickActions[0].content;
  expect([...destinations]).toEqual(rows.map((row) => row.map(({ url }) => url)));
});

describe.each(WIDGET_NAMES)('%s', (name) => {
  test.each(['light', 'dark'])('uses the %s palette', (colorScheme) => {
    const { style } = findModifier(renderWidget(name, { colorScheme }), 'containerBackground');
    expect(style.color).toBe(palettes[colorScheme].card);
  });

  test('renders a placeholder without props', () => {
    expect(findModifier(renderWidget(name, { props: {} }), 'containerBackground')).toBeDefined();
  });

  test('has no null in its timeline, which UserDefaults would reject', () => {
    expect(JSON.stringify(getEntries(name), (_key, value) => value ?? null)).not.toContain('null');
  });
});
