export const systemExamples = {
  getHealth: () => ({}),
  getConfig: () => ({}),
  reportCrash: () => ({ body: { message: 'Boom', stack: '', platform: 'ios', version: '1.0.0' } }),
};
