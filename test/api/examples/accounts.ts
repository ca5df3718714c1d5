export const accountExamples = {
  requestSignInCode: ({ member }) => ({ body: { email: member.email, language: 'en' } }),
  createSession: async ({ server, member: { email } }) => {
    await server.apiAs().requestSignInCode({ body: { email } });
    return { body: { email, code: server.lastCodeFor(email) } };
  },
  listSignInProviders: () => ({}),
  deleteSession: () => ({}),
  getAccount: () => ({}),
  saveProfile: () => ({
    body: {
      displayName: 'Aiko',
      gender: 'f',
      level: 2,
      birthYear: 1970,
      region: 'tokyo',
      resultName: '',
    },
  }),
  saveLanguage: () => ({ body: { language: 'ja' } }),
};
