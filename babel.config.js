module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // Drizzle's migrations are .sql files, which the bundle holds as strings.
    plugins: [["inline-import", { extensions: [".sql"] }]],
  };
};
