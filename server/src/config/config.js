const {parseConfig} = require('./parseConfig');

const config = parseConfig(process.env);

module.exports = {config};
