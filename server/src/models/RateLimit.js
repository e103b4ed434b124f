const {DataTypes} = require('sequelize');
const {sequelize} = require('../config/database');

/** rate-limiter-flexible writes these rows. `expire` is in milliseconds since the epoch. */
const RateLimit = sequelize.define('rateLimit', {
  key: {type: DataTypes.STRING, primaryKey: true},
  points: DataTypes.INTEGER,
  expire: DataTypes.BIGINT,
});

module.exports = {RateLimit};
