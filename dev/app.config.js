const appConfig = require('../app.json');

// Asset paths are relative to the project root, which is dev/ for this entry point.
module.exports = JSON.parse(JSON.stringify(appConfig).replaceAll('./assets/', '../assets/'));
