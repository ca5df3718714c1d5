import path from 'node:path';
import vm from 'node:vm';
import { palettes } from '@hanekumi/mobile/constants/palettes';
import { widgetHost } from '@hanekumi/mobile/widgets/widgetHost';
import { build } from 'esbuild';
import { widgets } from 'expo-widgets';
import { buildTimelines } from '../app/widgetFixtures';

const WIDGET_NAMES = ['NextEvent', 'QuickActions', 'Restring', 'MonthMatches'];
const RUNTIME_DIRECTORY = path.join(require.resolve('expo-widgets/package.json'), '../bundle');

const runtime = vm.createContext();

// The extension's runtime, from the entry point and stubs that expo-widgets' Metro config names.
beforeAll(async () => {
  const { outputFiles } = await build({
    absWorkingDir: RUNTIME_DIRECTORY,
    entryPoints: ['index.ts'],
    bundle: true,
    write: false,
    jsx: 'automatic',
    logLevel: 'error',
    alias: {
      expo: './expo-stub.ts',
      'expo-modules-core': './expo-modules-core-stub.ts',
      react: './react-stub.ts',
      'react/jsx-runtime': './jsx-runtime-stub.ts',
      'react-native': './react-native-stub.ts',
      'react-native/Libraries/Components/TextInput/TextInputState': './react-native-stub.ts',
    },
    external: ['react-native-worklets', 'react-native-reanimated'],
  });
  vm.runInContext(outputFiles[0].text, runtime);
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
