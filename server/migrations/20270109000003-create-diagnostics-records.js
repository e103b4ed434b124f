module.exports = {
  up: (queryInterface, {DATEONLY, INTEGER, TEXT, UUID}) =>
    queryInterface.createTable('diagnostics_records', {
      id: {type: UUID, primaryKey: true},
      app_version: {type: TEXT, allowNull: false},
      platform: {type: TEXT, allowNull: false},
      mode: {type: TEXT, allowNull: false},
      codec: {type: TEXT},
      duration_sec: {type: INTEGER, allowNull: false},
      reconnect_count: {type: INTEGER, allowNull: false},
      error_code: {type: TEXT},
      received_on: {type: DATEONLY, allowNull: false},
    }),

  down: queryInterface => queryInterface.dropTable('diagnostics_records'),
};
