import { palettes } from '@hanekumi/mobile/constants/palettes';
import { useSession } from '@hanekumi/mobile/store/session';
import { widgetHost } from '@hanekumi/mobile/widgets/widgetHost';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { buildTimelines, NOW } from '../app/widgetFixtures';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(async () => {}),
}));

const WIDGET_NAMES = ['NextEvent', 'QuickActions', 'Restring', 'MonthMatches'];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  useSession.setState({ restored: true });
  widgetHost.setTimelines(buildTimelines());
});

function renderWidget(name, theme = 'light') {
  const [request] = requestWidgetUpdate.mock.calls.findLast(([call]) => call.widgetName === name);
  return buildWidgetTree(request.renderWidget()[theme]);
}

function listTexts({ props, children }) {
  const isIcon = props.fontFamily === 'MaterialCommunityIcons';
  return props.text && !isIcon ? [props.text] : children.flatMap(listTexts);
}

describe.each([
  ['NextEvent', ['Tomorrow', '19:00', 'Evening practice', 'Attending']],
  ['Restring', ['Since restring', '12', 'days', 'Main racket']],
  ['MonthMatches', ['This month', '2', 'matches', '1 won, 1 lost']],
])('%s', (name, expected) => {
  test('renders its texts in order', () => {
    expect(listTexts(renderWidget(name))).toEqual(expected);
  });

  test('gives a screen reader the same texts', () => {
    expect(renderWidget(name).props.accessibilityLabel).toBe(expected.join(' '));
  });
});

test('a summary widget opens its screen', () => {
  expect(renderWidget('NextEvent').props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'hanekumi://events/practice' },
  });
});

test('QuickActions renders each row of actions as links', () => {
  const uris = renderWidget('QuickActions').children.map((row) =>
    row.children.map(({ props }) => props.clickActionData.uri),
  );
  const { rows } = buildTimelines().QuickActions[0].content;
  expect(uris).toEqual(rows.map((row) => row.map(({ url }) => url)));
});

test.each(WIDGET_NAMES)('%s has a tree for each theme', (name) => {
  expect(renderWidget(name, 'light').props.backgroundColor).toBe(palettes.light.card);
  expect(renderWidget(name, 'dark').props.backgroundColor).toBe(palettes.dark.card);
});

test("the system's periodic update after midnight draws the next day's count", async () => {
  const [handleTask] = registerWidgetTaskHandler.mock.lastCall;
  const drawWidget = jest.fn();
  jest.setSystemTime(new Date('2026-03-31T00:20'));
  await handleTask({ widgetInfo: { widgetName: 'Restring' }, renderWidget: drawWidget });
  expect(listTexts(buildWidgetTree(drawWidget.mock.lastCall[0].light))).toContain('13');
});
