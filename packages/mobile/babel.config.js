module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    // The preset would add the worklets plugin with no options.
    presets: [['babel-preset-expo', { worklets: !isWeb }]],
    // A browser has no worklet runtime, so it does not need each worklet's source as a string.
    plugins: isWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : [],
  };
};
