export const accountPrompt = { title: 'Sign in to save', signIn: 'Sign in' };
