module.exports = {
  plugins: { tailwindcss: { config: require.resolve('./tailwind.config.cjs') }, autoprefixer: {} },
};
