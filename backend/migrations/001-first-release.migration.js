import { DataTypes } from 'sequelize';

const { BIGINT, BOOLEAN, DOUBLE, INTEGER, STRING } = DataTypes;
const UUID = STRING(36);
const DAY = STRING(10);
const INSTANT = STRING(24);
const JSON_TEXT = 'LONGTEXT';
const BYTES = 'LONGBLOB';
const key = (length) => ({ type: STRING(length), primaryKey: true, allowNull: false });

const SYNCED = { updated_at: INSTANT, seq: BIGINT };
const DATED = { kept_until: DAY };
const NAMED = { unique_key: STRING(255) };
const INDEX_BY_COLUMN = { seq: 'seq', kept_until: 'kept_until id', unique_key: 'unique_key' };

/** Each is keyed by `company_id` and `id`, and each of its indexes starts with `company_id`. */
const COMPANY_TABLES = {
  company: {
    columns: {
      ...SYNCED,
      name: STRING(100),
      country: STRING(2),
      currency: STRING(3),
      time_zone: STRING(100),
      max_age_days: BIGINT,
    },
  },
  users: { columns: { ...SYNCED, email: STRING(200), role: STRING(20), password_set_at: INSTANT } },
  invites: { columns: { id: key(200), role: STRING(20), code_hash: STRING(64), expires_at: INSTANT } },
  counters: { columns: { last_seq: BIGINT, heads: JSON_TEXT } },
  commits: { columns: {} },
  writes: { columns: { record_id: UUID, warnings: JSON_TEXT } },
  deletions: { columns: { id: key(200), resource: STRING(30), record_id: UUID, seq: BIGINT } },
  farms: { columns: { ...SYNCED, ...NAMED, name: STRING(100), lat: DOUBLE, lon: DOUBLE, archived: BOOLEAN } },
  blocks: {
    columns: { ...SYNCED, ...NAMED, farm_id: UUID, name: STRING(100), area_m2: BIGINT, archived: BOOLEAN },
    indexes: ['farm_id'],
  },
  varieties: {
    columns: { ...SYNCED, ...NAMED, name: STRING(100), colour: STRING(100), breeder: STRING(100), archived: BOOLEAN },
  },
  grades: { columns: { ...SYNCED, ...NAMED, label: STRING(100), min_cm: BIGINT, max_cm: BIGINT, archived: BOOLEAN } },
  reject_reasons: { columns: { ...SYNCED, ...NAMED, label: STRING(100), archived: BOOLEAN } },
  plantings: {
    columns: {
      ...SYNCED,
      ...DATED,
      block_id: UUID,
      variety_id: UUID,
      plants: BIGINT,
      planted_on: DAY,
      stems_per_plant_week: BIGINT,
      stage: STRING(20),
      stage_changed_on: DAY,
      stages: JSON_TEXT,
      uprooted_at: INSTANT,
    },
    indexes: ['block_id'],
  },
  harvests: {
    columns: { ...SYNCED, ...DATED, planting_id: UUID, date: DAY, stems: BIGINT },
    indexes: ['date id', 'planting_id date'],
  },
  grading_sessions: {
    columns: {
      ...SYNCED,
      ...DATED,
      farm_id: UUID,
      date: DAY,
      batch: BIGINT,
      status: STRING(20),
      graded: BIGINT,
      rejected: BIGINT,
      grade_out_pct: BIGINT,
      reject_pct: BIGINT,
      closed_stems: JSON_TEXT,
    },
    indexes: ['date id', 'status date'],
  },
  grade_counts: {
    columns: {
      ...SYNCED,
      session_id: UUID,
      variety_id: UUID,
      stems: BIGINT,
      date: DAY,
      grade_id: UUID,
      bunch_size: BIGINT,
      colour_ok: BOOLEAN,
    },
    indexes: ['session_id id', 'date id', 'variety_id date', 'grade_id date'],
  },
  reject_counts: {
    columns: { ...SYNCED, session_id: UUID, variety_id: UUID, stems: BIGINT, date: DAY, reason_id: UUID },
    indexes: ['session_id id', 'date id', 'variety_id date', 'reason_id date'],
  },
  graded_stock: {
    columns: {
      ...SYNCED,
      variety_id: UUID,
      grade_id: UUID,
      on_hand: BIGINT,
      allocated: BIGINT,
      available: BIGINT,
      short: BIGINT,
      by_age: JSON_TEXT,
    },
  },
  graded_adjustments: {
    columns: {
      ...SYNCED,
      ...DATED,
      variety_id: UUID,
      grade_id: UUID,
      kind: STRING(20),
      stems: BIGINT,
      date: DAY,
      reason: STRING(200),
    },
    indexes: ['date id'],
  },
  graded_moves: {
    columns: { id: key(200), stock_id: UUID, ref_id: UUID, kind: STRING(20), date: DAY, stems: BIGINT, at: INSTANT },
    indexes: ['stock_id date stems'],
  },
  day_totals: { columns: { harvested: JSON_TEXT, graded: JSON_TEXT, rejected: JSON_TEXT } },
  customers: {
    columns: {
      ...SYNCED,
      ...NAMED,
      name: STRING(100),
      country: STRING(100),
      terms_days: BIGINT,
      currency: STRING(3),
      archived: BOOLEAN,
    },
  },
  orders: {
    columns: {
      ...SYNCED,
      ...DATED,
      customer_id: UUID,
      currency: STRING(3),
      lines: JSON_TEXT,
      total: BIGINT,
      status: STRING(20),
      ship_date: DAY,
      awb: STRING(100),
      carrier: STRING(100),
      shipped_on: DAY,
      invoice_id: UUID,
    },
    indexes: ['ship_date id', 'status ship_date id', 'customer_id ship_date', 'invoice_id status'],
  },
  invoices: {
    columns: {
      ...SYNCED,
      ...DATED,
      customer_id: UUID,
      currency: STRING(3),
      lines: JSON_TEXT,
      total: BIGINT,
      status: STRING(20),
      order_id: UUID,
      number: STRING(20),
      issued_on: DAY,
      due_on: DAY,
      stems: BIGINT,
      rate: BIGINT,
      revenue: BIGINT,
      paid: BIGINT,
      last_paid_on: DAY,
    },
    indexes: ['issued_on id', 'status issued_on id', 'customer_id issued_on', 'order_id'],
  },
  payments: {
    columns: { ...SYNCED, invoice_id: UUID, amount: BIGINT, date: DAY, reference: STRING(100) },
    indexes: ['invoice_id id', 'date id'],
  },
  numberings: { columns: { last_number: BIGINT } },
  scout_observations: {
    columns: {
      ...SYNCED,
      ...DATED,
      block_id: UUID,
      pest: STRING(100),
      severity: BIGINT,
      count: BIGINT,
      note: STRING(2000),
      observed_at: INSTANT,
      date: DAY,
      user_id: UUID,
      photo_path: STRING(100),
      resolved_at: INSTANT,
      alert_open: BOOLEAN,
      latest: BOOLEAN,
      pest_key: STRING(255),
    },
    indexes: ['date id', 'block_id date', 'block_id observed_at', 'pest_key severity observed_at'],
  },
  photos: { columns: { media_type: STRING(30), content: BYTES } },
  applications: {
    columns: {
      ...SYNCED,
      ...DATED,
      type: STRING(20),
      block_ids: JSON_TEXT,
      planned_on: DAY,
      water_l: BIGINT,
      lines: JSON_TEXT,
      status: STRING(20),
      date: DAY,
      applied_at: INSTANT,
      operator: STRING(100),
      weather: JSON_TEXT,
      no_entry_until: INSTANT,
      no_harvest_until: DAY,
    },
    indexes: ['date id', 'status date', 'no_harvest_until'],
  },
  weather_readings: {
    columns: { ...SYNCED, farm_id: UUID, wind_ms: BIGINT, rain: BOOLEAN, at: INSTANT, date: DAY },
    indexes: ['date id', 'farm_id at'],
  },
  items: {
    columns: {
      ...SYNCED,
      ...NAMED,
      name: STRING(100),
      unit: STRING(20),
      category: STRING(20),
      reorder_point: BIGINT,
      active_ingredient: STRING(100),
      rei_hours: BIGINT,
      phi_days: BIGINT,
      max_per_season: BIGINT,
      archived: BOOLEAN,
      stock: BIGINT,
      low: BOOLEAN,
    },
  },
  suppliers: { columns: { ...SYNCED, ...NAMED, name: STRING(100), contact: STRING(200), archived: BOOLEAN } },
  stock_moves: {
    columns: {
      ...SYNCED,
      ...DATED,
      item_id: UUID,
      kind: STRING(20),
      qty: BIGINT,
      reason: STRING(200),
      ref_id: UUID,
      at: INSTANT,
      date: DAY,
    },
    indexes: ['date id', 'item_id date id', 'ref_id'],
  },
  purchase_orders: {
    columns: {
      ...SYNCED,
      ...DATED,
      supplier_id: UUID,
      ordered_on: DAY,
      lines: JSON_TEXT,
      total: BIGINT,
      status: STRING(20),
    },
    indexes: ['ordered_on id', 'status ordered_on', 'supplier_id ordered_on'],
  },
  expenses: {
    columns: {
      ...SYNCED,
      ...DATED,
      farm_id: UUID,
      category: STRING(100),
      amount: BIGINT,
      date: DAY,
      supplier_id: UUID,
      po_id: UUID,
      pay_run_id: UUID,
    },
    indexes: ['date id', 'supplier_id date', 'po_id'],
  },
  budgets: { columns: { ...SYNCED, ...DATED, ...NAMED, category: STRING(100), month: DAY, amount: BIGINT } },
  employees: {
    columns: { ...SYNCED, name: STRING(100), id_no: STRING(50), rate_type: STRING(20), rate: BIGINT, active: BOOLEAN },
  },
  pay_runs: {
    columns: {
      ...SYNCED,
      ...DATED,
      farm_id: UUID,
      period_start: DAY,
      period_end: DAY,
      working_days: BIGINT,
      lines: JSON_TEXT,
      total: BIGINT,
      status: STRING(20),
      paid_on: DAY,
    },
    indexes: ['period_end id'],
  },
};

const SERVER_TABLES = {
  accounts: { email: key(200), company_id: UUID, user_id: UUID, password_hash: STRING(100) },
  failed_attempts: { id: key(220), failures: INTEGER, expires_at: INSTANT },
  secrets: { name: key(50), value: STRING(200) },
};

/** MySQL cannot roll a schema change back, so this can be run again after an interruption. */
export async function up(queryInterface, transaction) {
  // A binary collation, or MySQL would take Rosé for Rose.
  const options = { transaction, charset: 'utf8mb4', collate: 'utf8mb4_bin' };

  async function addIndexes(table, indexes) {
    const present = (await queryInterface.showIndex(table, { transaction })).map(({ name }) => name);
    for (const fields of indexes) {
      const name = `${table}_by_${fields.filter((field) => field !== 'company_id').join('_')}`;
      if (!present.includes(name)) await queryInterface.addIndex(table, { name, fields, transaction });
    }
  }

  for (const [table, columns] of Object.entries(SERVER_TABLES))
    await queryInterface.createTable(table, columns, options);
  for (const [table, { columns, indexes = [] }] of Object.entries(COMPANY_TABLES)) {
    await queryInterface.createTable(table, { company_id: key(36), id: key(36), ...columns }, options);
    const implied = Object.keys(columns).flatMap((column) => INDEX_BY_COLUMN[column] ?? []);
    await addIndexes(
      table,
      [...implied, ...indexes].map((index) => ['company_id', ...index.split(' ')]),
    );
  }
  await addIndexes('invites', [['code_hash']]);
}
