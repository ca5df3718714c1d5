import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '../app/renderApp';
import { pressButton } from './support/pairings';

test('a form that is emptied again leaves no draft', async () => {
  const app = await renderApp('/costs/new');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '5');
  fireEvent.changeText(screen.getByLabelText('Amount'), '');
  await app.restart();
  await screen.findByLabelText('Amount');
  expect(screen.queryByText(/changes were restored/)).toBeNull();
});

test('an event draft for another day does not override the selected day', async () => {
  const app = await renderApp('/events/new?day=2040-03-01');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Dentist');
  await app.restart('/events/new?day=2040-03-20');
  expect(await screen.findByRole('button', { name: /^Date: .*Mar 20/ })).toBeOnTheScreen();
});

test('a name typed for the roster survives closing the sheet', async () => {
  let group;
  const app = await renderApp('/more', { arrange: ({ world }) => (group = world.addGroup({})) });
  await app.restart(`/groups/${group.id}?tab=members`);
  await pressButton('Add to roster');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Taro');
  await pressButton('Close');
  await pressButton('Add to roster');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Taro');
});
