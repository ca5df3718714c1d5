import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { renderApp, wait } from '../app/renderApp';

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await wait(100);
}

const homeWithPractice = () => renderApp('/', { arrange: ({ world }) => world.addEvent() });

test('a refused calendar permission shows its banner once, and answers still count', async () => {
  const app = await homeWithPractice();
  app.recorders.calendar.reply = 'denied';
  await press('radio', 'Attending');
  expect(screen.getByText(/Calendar access is off/)).toBeOnTheScreen();

  await app.restart();
  await press('radio', 'Absent');
  await press('radio', 'Attending');
  expect(screen.queryByText(/Calendar access is off/)).toBeNull();
  expect(app.recorders.calendar.entries).toEqual([]);
  expect(app.fake.world.events[0].answers).toMatchObject([{ answer: 'yes' }]);
});

test('a "yes" given offline to an event since cancelled is explained, and leaves the calendar', async () => {
  const app = await homeWithPractice();
  await screen.findByText('Practice');
  await app.setOffline(true);
  await press('radio', 'Attending');
  expect(app.recorders.calendar.entries).toHaveLength(1);

  const [event] = app.fake.world.events;
  event.cancelled = true;
  await app.restart(`/events/${event.id}`);
  await app.setOffline(false);
  expect(await screen.findByText(/^Not accepted/)).toBeOnTheScreen();
  await wait(100);
  expect(app.recorders.calendar.entries).toEqual([]);
});

test('an edit needs the network, and its draft outlives a restart', async () => {
  const id = '3f2c1a9e-7b4d-4c1e-9a55-0123456789ab';
  const app = await renderApp(`/events/${id}/edit`, {
    arrange: ({ world }) => world.addEvent({ id }),
  });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Match day');
  await app.setOffline(true);
  await press('button', 'Save');
  expect(screen.getByText(/Saving needs the network/)).toBeOnTheScreen();

  await app.restart();
  await app.setOffline(false);
  await wait(100);
  expect(app.fake.world.events[0].title).toBe('Practice');
  await press('button', 'Save');
  expect(app.fake.world.events[0].title).toBe('Match day');
});

test('the background task applies an event change to the device calendar', async () => {
  const app = await homeWithPractice();
  await press('radio', 'Attending');
  app.fake.world.events[0].venueName = 'West Gym';

  const [, runTask] = defineTask.mock.calls.find(([name]) => name === 'collect-notifications');
  await act(runTask);
  expect(app.recorders.calendar.entries).toMatchObject([{ location: 'West Gym' }]);
});

test("removal from a group deletes the offline copies of the group's events", async () => {
  const id = '5a1b2c3d-7b4d-4c1e-9a55-0123456789ab';
  const app = await renderApp(`/events/${id}`, { arrange: ({ world }) => world.addEvent({ id }) });
  await wait(100);
  expect((await AsyncStorage.getAllKeys()).join()).toContain(id);

  Object.assign(app.fake.world, { groups: [], events: [] });
  await app.restart('/settings');
  await wait(100);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(id);
});

describe("a draft that predates another admin's edit", () => {
  async function saveOutdatedDraft() {
    const id = '8c1d2e3f-7b4d-4c1e-9a55-0123456789ab';
    const app = await renderApp(`/events/${id}/edit`, {
      arrange: ({ world }) =>
        world.addEvent({
          id,
          start: '2099-01-01T10:00:00.000Z',
          end: '2099-01-01T12:00:00.000Z',
          updatedAt: '2020-01-01T00:00:00.000Z',
        }),
    });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Match day');
    const [event] = app.fake.world.events;
    Object.assign(event, { venueName: 'West Gym', updatedAt: '2020-01-02T00:00:00.000Z' });
    await app.restart();
    await wait(100);
    await press('button', 'Save');
    return event;
  }

  test('is refused and kept', async () => {
    const event = await saveOutdatedDraft();
    expect(screen.getByText(/differs in: venue, title/)).toBeOnTheScreen();
    await press('button', 'Cancel');

    expect(event).toMatchObject({ title: 'Practice', venueName: 'West Gym' });
    expect(screen.getByDisplayValue('Match day')).toBeOnTheScreen();
  });

  test('can be discarded for the latest version', async () => {
    await saveOutdatedDraft();
    await press('button', 'Cancel');
    await press('button', 'Discard');

    expect(screen.getByDisplayValue('West Gym')).toBeOnTheScreen();
  });

  test('overwrites it after a confirmation', async () => {
    const event = await saveOutdatedDraft();
    await press('button', 'Overwrite with mine');

    expect(event).toMatchObject({ title: 'Match day', venueName: '' });
  });
});
