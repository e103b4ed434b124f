const {DataTypes} = require('sequelize');
const {sequelize} = require('../config/database');

const Session = sequelize.define('session', {
  id: {type: DataTypes.UUID, primaryKey: true},
  code: DataTypes.TEXT,
  hostId: DataTypes.UUID,
  profile: DataTypes.JSON,
  isLocked: {type: DataTypes.BOOLEAN, defaultValue: false},
  // Slots above this count have never had a guest.
  usedSlotCount: {type: DataTypes.INTEGER, defaultValue: 0},
  // 'closed', 'expired' or null. Expiry takes effect at expiresAt, before the timer job stores it.
  endReason: {
    type: DataTypes.TEXT,
    get() {
      return this.getDataValue('endReason') ?? (this.expiresAt <= new Date() ? 'expired' : null);
    },
  },
  createdAt: DataTypes.DATE,
  expiresAt: DataTypes.DATE,
});

module.exports = {Session};
