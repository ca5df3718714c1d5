export const weatherFake = (world) => ({
  getWeather: () => ({ celsius: world.celsius ?? null }),
});
