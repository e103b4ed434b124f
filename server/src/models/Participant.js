const {DataTypes} = require('sequelize');
const {sequelize} = require('../config/database');

const Participant = sequelize.define('participant', {
  id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
  sessionId: DataTypes.UUID,
  userId: DataTypes.UUID,
  displayName: DataTypes.TEXT,
  role: DataTypes.TEXT,
  // 'active', 'left' or 'removed'. A former guest's row remembers their slot and their removal.
  status: {type: DataTypes.TEXT, defaultValue: 'active'},
  slotNumber: DataTypes.INTEGER,
  publicKey: DataTypes.TEXT,
  encryptedPassphrases: DataTypes.JSON,
  state: DataTypes.JSON,
  isControlTakenBack: {type: DataTypes.BOOLEAN, defaultValue: false},
  // Presence follows from lastSeenAt. This flag lets exactly one process report each transition.
  isReportedOnline: {type: DataTypes.BOOLEAN, defaultValue: true},
  joinedAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
  lastSeenAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
});

module.exports = {Participant};
