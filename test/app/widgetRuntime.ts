import path from 'node:path';
import vm from 'node:vm';
import { build } from 'esbuild';

const RUNTIME_DIRECTORY = path.join(require.resolve('expo-widgets/package.json'), '../bundle');

/** The substitutions of expo-widgets' Metro config. Other matching modules are empty. */
const STUBBED_MODULES = /^(expo|expo-modules-core|react|react\/jsx-runtime|react-native.*)$/;
const stubFiles = {
  expo: './expo-stub.ts',
  'expo-modules-core': './expo-modules-core-stub.ts',
  react: './react-stub.ts',
  'react/jsx-runtime': './jsx-runtime-stub.ts',
  'react-native': './react-native-stub.ts',
};

const stubPlugin = {
  name: 'stubs',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: STUBBED_MODULES }, (module) => ({ path: module.path, namespace: 'stub' }));
    // CommonJS, so that an export that a stub lacks is undefined, as it is under Metro.
    onLoad({ filter: /./, namespace: 'stub' }, (module) => {
      const stubFile = stubFiles[module.path];
      const contents = `module.exports = ${stubFile ? `require('${stubFile}')` : '{}'}`;
      return { contents, resolveDir: RUNTIME_DIRECTORY };
    });
  },
};

/** Loads the iOS widget extension's runtime into a new context. esbuild is far faster than Metro. */
export async function createWidgetRuntime() {
  const { outputFiles } = await build({
    entryPoints: [path.join(RUNTIME_DIRECTORY, 'index.ts')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    define: { __DEV__: 'false' },
    logLevel: 'error',
    plugins: [stubPlugin],
  });
  const runtime = vm.createContext();
  vm.runInContext(outputFiles[0].text, runtime);
  return runtime;
}
