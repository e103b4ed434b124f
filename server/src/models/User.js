const {DataTypes} = require('sequelize');
const {sequelize} = require('../config/database');

const User = sequelize.define('user', {
  id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
  email: DataTypes.TEXT,
  displayName: DataTypes.TEXT,
  createdAt: {type: DataTypes.DATE, defaultValue: DataTypes.NOW},
  isAnonymous: {
    type: DataTypes.VIRTUAL,
    get() {
      return this.email === null;
    },
  },
});

module.exports = {User};
