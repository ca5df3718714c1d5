export const weatherExamples = {
  getWeather: () => ({ query: { lat: 35.68, lng: 139.77 } }),
};
