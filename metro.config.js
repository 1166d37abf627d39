require('./config/assertProductionVariables')();

module.exports = require('./config/createMetroConfig')(__dirname);
