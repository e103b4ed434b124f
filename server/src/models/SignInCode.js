const {DataTypes} = require('sequelize');
const {sequelize} = require('../config/database');

const SignInCode = sequelize.define('signInCode', {
  email: {type: DataTypes.TEXT, primaryKey: true},
  codeHash: DataTypes.TEXT,
  failedAttemptCount: {type: DataTypes.INTEGER, defaultValue: 0},
  sentAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
});

module.exports = {SignInCode};
