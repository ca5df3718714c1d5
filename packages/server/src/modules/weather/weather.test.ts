import { once } from 'node:events';
import { createServer } from 'node:http';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { createHttpWeather } from '../../adapters/weather';

let asked, answer, weather;
const source = createServer((request, response) => {
  asked.push(request.url);
  answer(response);
});
const sourceUrl = () => `http://127.0.0.1:${source.address().port}/v1/forecast?key=k`;
const reading = (celsius) => (response) =>
  response.end(JSON.stringify({ current: { temperature_2m: celsius } }));

const server = useTestServer({
  adapters: { weather: { celsiusAt: (lat, lng) => weather.celsiusAt(lat, lng) } },
});
const ask = (lat = 35.68123, lng = 139.76712) => server.apiAs().getWeather({ query: { lat, lng } });

beforeAll(() => once(source.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => source.close().closeAllConnections());
beforeEach(() => {
  asked = [];
  answer = reading(0);
  weather = createHttpWeather(sourceUrl());
});

test('neighbours share one look-up, which carries only a rounded position', async () => {
  const answers = [...(await Promise.all([ask(), ask(35.72, 139.81)])), await ask()];
  expect(answers).toEqual(Array(3).fill({ celsius: 0 }));
  expect(asked).toEqual([
    '/v1/forecast?key=k&latitude=35.7&longitude=139.8&current=temperature_2m',
  ]);
});

test.each([
  ['an error', (response) => response.writeHead(500).end()],
  ['a web page', (response) => response.end('<html>')],
  ['an impossible reading', reading(999)],
])('%s from the source gives no temperature and is not cached', async (_, failure) => {
  answer = failure;
  expect(await ask()).toEqual({ celsius: null });
  answer = reading(12.5);
  expect(await ask()).toEqual({ celsius: 12.5 });
});

test('a silent source times out', async () => {
  answer = () => {};
  weather = createHttpWeather(sourceUrl(), 20);
  expect(await ask()).toEqual({ celsius: null });
});

test('a position off the globe is refused', async () => {
  await expect(ask(91, 0)).rejects.toMatchObject({ code: 'invalid_input' });
  expect(asked).toEqual([]);
});
