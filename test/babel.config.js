module.exports = require('@hanekumi/mobile/babel.config');
