const {DataTypes} = require('sequelize');
const {sequelize} = require('../config/database');

const AccessToken = sequelize.define('accessToken', {
  tokenHash: {type: DataTypes.TEXT, primaryKey: true},
  userId: DataTypes.UUID,
  createdAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
});

module.exports = {AccessToken};
