module.exports = {
  up: (queryInterface, {DATE, INTEGER, TEXT, UUID}) =>
    queryInterface.sequelize.transaction(async transaction => {
      await queryInterface.createTable(
        'users',
        {
          id: {type: UUID, primaryKey: true},
          email: {type: TEXT, unique: true},
          display_name: {type: TEXT, allowNull: false},
          created_at: {type: DATE, allowNull: false},
        },
        {transaction},
      );

      await queryInterface.createTable(
        'access_tokens',
        {
          token_hash: {type: TEXT, primaryKey: true},
          user_id: {
            type: UUID,
            allowNull: false,
            references: {model: 'users'},
            onDelete: 'CASCADE',
          },
          created_at: {type: DATE, allowNull: false},
        },
        {transaction},
      );
      await queryInterface.addIndex('access_tokens', ['user_id'], {transaction});

      await queryInterface.createTable(
        'sign_in_codes',
        {
          email: {type: TEXT, primaryKey: true},
          code_hash: {type: TEXT, allowNull: false},
          failed_attempt_count: {type: INTEGER, allowNull: false},
          sent_at: {type: DATE, allowNull: false},
        },
        {transaction},
      );
    }),

  down: queryInterface =>
    queryInterface.sequelize.transaction(async transaction => {
      await queryInterface.dropTable('sign_in_codes', {transaction});
      await queryInterface.dropTable('access_tokens', {transaction});
      await queryInterface.dropTable('users', {transaction});
    }),
};
