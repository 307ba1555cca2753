const path = require('node:path');

const appConfig = require('../app/tailwind.config');

module.exports = {
  ...appConfig,
  content: [...appConfig.content, path.join(__dirname, 'services/*.tsx')],
};
