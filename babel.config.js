module.exports = (api) => {
  const mode = api.env();
  return {
    presets: ['babel-preset-expo'],
    plugins: [
      // Bundles only the Paper components that are imported.
      mode === 'production' && 'react-native-paper/babel',
    ].filter(Boolean),
  };
};
