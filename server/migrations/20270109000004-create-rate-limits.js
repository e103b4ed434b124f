// rate-limiter-flexible requires these columns in this order.
module.exports = {
  up: (queryInterface, {BIGINT, INTEGER, STRING}) =>
    queryInterface.createTable('rate_limits', {
      key: {type: STRING, primaryKey: true},
      points: {type: INTEGER, allowNull: false, defaultValue: 0},
      expire: {type: BIGINT},
    }),

  down: queryInterface => queryInterface.dropTable('rate_limits'),
};
