module.exports = require('../testStack').startTestStack;
