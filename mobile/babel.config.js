module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  ...(api.env('test') && {
    overrides: [{ test: ['./src', '../domain'], plugins: ['./test/support/importAsRequire.js'] }],
  }),
});
