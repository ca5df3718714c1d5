import { signIn, signOut } from '@hanekumi/mobile/services/session/sessionLifecycle';
import { setPreferences } from '@hanekumi/mobile/store/preferences';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { aMatch } from '../api/recordBuilders';
import { renderApp, wait } from '../app/renderApp';

const QuickActions = jest.requireMock('expo-quick-actions');

afterEach(async () => {
  QuickActions.initial = undefined;
  await act(async () => setPreferences({ language: 'system' }));
});

describe('widgets', () => {
  const getContent = (app, name) => app.recorders.widgets.timelines[name][0].content;

  function arrange({ world }) {
    world.addEvent({ title: 'Evening practice' });
    world.addRecords(world.me.id, aMatch());
  }

  test("receive the server's data without Home being opened", async () => {
    const app = await renderApp('/timer', { arrange });
    await wait(100);
    expect(getContent(app, 'NextEvent').detail).toBe('Evening practice');
    expect(getContent(app, 'MonthMatches').value).toBe('1');
  });

  test('show an answer that is still queued', async () => {
    const app = await renderApp('/', { arrange });
    const attending = await screen.findByRole('radio', { name: 'Attending' });
    await app.setOffline(true);
    fireEvent.press(attending);
    await wait(100);
    expect(getContent(app, 'NextEvent').badge).toBe('Attending');
  });

  test("follow the app's language", async () => {
    const app = await renderApp('/timer');
    await act(async () => setPreferences({ language: 'ja' }));
    expect(getContent(app, 'MonthMatches').heading).toBe('今月の試合');
  });

  test('are cleared by sign-out', async () => {
    const app = await renderApp('/timer', { arrange });
    await wait(100);
    await act(signOut);
    for (const name of ['NextEvent', 'Restring', 'MonthMatches']) {
      expect(app.recorders.widgets.timelines[name]).toMatchObject([
        { content: { value: '', detail: 'Sign in to Hanekumi to see this' } },
      ]);
    }
  });
});

describe('icon shortcuts', () => {
  const shortcuts = [
    ['pairings', '/pairings/new'],
    ['timer', '/timer'],
    ['board', '/board'],
    ['match', '/matches/new'],
  ];

  test('are registered in the current language', async () => {
    await renderApp('/timer');
    await act(async () => setPreferences({ language: 'ja' }));
    const titles = QuickActions.setItems.mock.lastCall[0].map(({ title }) => title);
    expect(titles).toEqual(['組み合わせ', 'タイマー', '作戦ボード', '試合記録']);
  });

  test.each(shortcuts)('%s opens %s on a cold start', async (id, path) => {
    QuickActions.initial = { id };
    await renderApp('/');
    await wait(100);
    expect(screen).toHavePathname(path);
  });

  test('a shortcut opens its screen on a warm start', async () => {
    await renderApp('/timer');
    const [onShortcut] = QuickActions.addListener.mock.lastCall;
    await act(async () => onShortcut({ id: 'match' }));
    expect(screen).toHavePathname('/matches/new');
  });

  test('a shortcut that needs an account opens after sign-in', async () => {
    QuickActions.initial = { id: 'match' };
    const { world } = (await renderApp('/', { signedIn: false })).fake;
    await act(() => signIn(world.openSession(world.me)));
    await wait(100);
    expect(screen).toHavePathname('/matches/new');
  });

  test('the launch shortcut is not opened again when the app is remounted', async () => {
    QuickActions.initial = { id: 'timer' };
    const app = await renderApp('/');
    await app.restart('/more');
    expect(screen).toHavePathname('/more');
  });
});
