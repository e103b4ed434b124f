const {DataTypes} = require('sequelize');
const {sequelize} = require('../config/database');

const ControlCommand = sequelize.define('controlCommand', {
  id: {type: DataTypes.UUID, primaryKey: true},
  sessionId: DataTypes.UUID,
  senderId: DataTypes.UUID,
  targetUserId: DataTypes.UUID,
  field: DataTypes.TEXT,
  value: DataTypes.JSON,
  status: DataTypes.TEXT,
  reason: DataTypes.TEXT,
  sentAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
});

module.exports = {ControlCommand};
