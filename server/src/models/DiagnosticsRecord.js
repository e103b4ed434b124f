const {DataTypes} = require('sequelize');
const {sequelize} = require('../config/database');

const DiagnosticsRecord = sequelize.define('diagnosticsRecord', {
  id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
  // A time of day could be matched to a participant's last heartbeat.
  receivedOn: {type: DataTypes.DATEONLY, defaultValue: DataTypes.NOW},
  appVersion: DataTypes.TEXT,
  platform: DataTypes.TEXT,
  mode: DataTypes.TEXT,
  codec: DataTypes.TEXT,
  durationSec: DataTypes.INTEGER,
  reconnectCount: DataTypes.INTEGER,
  errorCode: DataTypes.TEXT,
});

module.exports = {DiagnosticsRecord};
