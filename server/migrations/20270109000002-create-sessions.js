const {DataTypes} = require('sequelize');

const {BOOLEAN, DATE, INTEGER, TEXT, UUID} = DataTypes;

function defineForeignKey(tableName) {
  return {type: UUID, allowNull: false, references: {model: tableName}, onDelete: 'CASCADE'};
}

async function createSessionsTable(queryInterface, transaction) {
  const columns = {
    id: {type: UUID, primaryKey: true},
    code: {type: TEXT, allowNull: false, unique: true},
    host_id: defineForeignKey('users'),
    profile: {type: DataTypes.JSON, allowNull: false},
    is_locked: {type: BOOLEAN, allowNull: false},
    used_slot_count: {type: INTEGER, allowNull: false},
    end_reason: {type: TEXT},
    created_at: {type: DATE, allowNull: false},
    expires_at: {type: DATE, allowNull: false},
  };
  await queryInterface.createTable('sessions', columns, {transaction});
  await queryInterface.addIndex('sessions', ['host_id'], {transaction});
  await queryInterface.addIndex('sessions', ['expires_at'], {
    where: {end_reason: null},
    transaction,
  });
}

async function createParticipantsTable(queryInterface, transaction) {
  const columns = {
    id: {type: UUID, primaryKey: true},
    session_id: defineForeignKey('sessions'),
    user_id: defineForeignKey('users'),
    display_name: {type: TEXT, allowNull: false},
    role: {type: TEXT, allowNull: false},
    status: {type: TEXT, allowNull: false},
    slot_number: {type: INTEGER},
    public_key: {type: TEXT},
    encrypted_passphrases: {type: DataTypes.JSON},
    state: {type: DataTypes.JSON},
    is_control_taken_back: {type: BOOLEAN, allowNull: false},
    is_reported_online: {type: BOOLEAN, allowNull: false},
    joined_at: {type: DATE, allowNull: false},
    last_seen_at: {type: DATE, allowNull: false},
  };
  await queryInterface.createTable('participants', columns, {transaction});

  const indexes = [
    {fields: ['session_id', 'user_id'], unique: true},
    {fields: ['session_id', 'slot_number'], unique: true, where: {status: 'active'}},
    {fields: ['user_id']},
    // Leaving last_seen_at unindexed lets PostgreSQL store a heartbeat without an index write.
    {fields: ['is_reported_online'], where: {is_reported_online: true}},
  ];
  for (const index of indexes) {
    await queryInterface.addIndex('participants', {...index, transaction});
  }
}

async function createCommandsTable(queryInterface, transaction) {
  const columns = {
    id: {type: UUID, primaryKey: true},
    session_id: defineForeignKey('sessions'),
    target_user_id: defineForeignKey('users'),
    field: {type: TEXT, allowNull: false},
    value: {type: DataTypes.JSON},
    status: {type: TEXT, allowNull: false},
    reason: {type: TEXT},
    sent_at: {type: DATE, allowNull: false},
    sender_id: defineForeignKey('users'),
  };
  await queryInterface.createTable('control_commands', columns, {transaction});
  for (const columnName of ['session_id', 'target_user_id', 'sender_id']) {
    await queryInterface.addIndex('control_commands', [columnName], {transaction});
  }
  await queryInterface.addIndex('control_commands', ['sent_at'], {
    where: {status: 'pending'},
    transaction,
  });
}

// Documents are JSON rather than JSONB: no query reads into them, and JSONB cannot hold \u0000.
module.exports = {
  up: queryInterface =>
    queryInterface.sequelize.transaction(async transaction => {
      await createSessionsTable(queryInterface, transaction);
      await createParticipantsTable(queryInterface, transaction);
      await createCommandsTable(queryInterface, transaction);
    }),

  down: queryInterface =>
    queryInterface.sequelize.transaction(async transaction => {
      await queryInterface.dropTable('control_commands', {transaction});
      await queryInterface.dropTable('participants', {transaction});
      await queryInterface.dropTable('sessions', {transaction});
    }),
};
