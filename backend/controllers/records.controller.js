import { z } from 'zod';
import { fields as f, parseInput, RESOURCES } from '../../valueobjects/index.js';
import { ChecksService } from '../services/checks.service.js';
import { ReadsService } from '../services/reads.service.js';
import { RecordsService } from '../services/records.service.js';
import { WritesService } from '../services/writes.service.js';
import { pagingFields, pathId, toCommand } from './requests.js';

const anyOf = (options) => ({
  schema: z
    .string('Choose one from the list.')
    .transform((text) => text.split(','))
    .refine((chosen) => chosen.every((option) => options.includes(option)), 'Choose one from the list.'),
});

/** What a list can be filtered by besides its parents, dates and status. */
const MORE_FILTERS = {
  orders: { invoiced: f.choice(['true', 'false']) },
  invoices: { customer_id: f.id() },
  'stock-moves': { ref_id: f.id() },
};

function listSchema({ name, fields, date, statuses }) {
  const filters = {
    order: f.choice(['newest']),
    updated_since: f.instant(),
    ...Object.fromEntries(
      Object.entries(fields)
        .filter(([, { kind }]) => kind === 'ref')
        .map(([column]) => [column, f.id()]),
    ),
    ...(date && { from: f.date(), to: f.date() }),
    ...(statuses && { status: anyOf(statuses) }),
    ...MORE_FILTERS[name],
  };
  return f.schemaOf({
    // Stock is a figure, and is answered whole.
    ...pagingFields(name === 'graded-stock' ? 1_000_000 : undefined),
    ...Object.fromEntries(Object.entries(filters).map(([filter, field]) => [filter, f.optional(field)])),
  });
}

const LIST_SCHEMAS = Object.fromEntries(
  Object.values(RESOURCES).map((resource) => [resource.name, listSchema(resource)]),
);

/** The reads of every resource, and the writes of the plain ones. */
export class RecordsController {
  static async list(name, req, res) {
    res.json(await ReadsService.list(req.user, name, parseInput(LIST_SCHEMAS[name], req.query)));
  }

  static async get(name, req, res) {
    res.json(await ReadsService.get(req.user, name, pathId(req.params.id)));
  }

  static async company(req, res) {
    res.json(await ReadsService.get(req.user, 'company', req.user.company_id));
  }

  /** Answers a write that came as a REST call. */
  static async answer(command, req, res) {
    const { status, record, warnings } = await WritesService.applyOne(req.user, command);
    res.status(status).json(warnings ? { ...record, warnings } : record);
  }

  static save(request) {
    return toCommand(request, RecordsService.save);
  }

  static saveGrade(request) {
    return toCommand(request, RecordsService.checkedBy(ChecksService.gradeHasOwnBand));
  }

  static saveItem(request) {
    return toCommand(request, RecordsService.checkedBy(ChecksService.itemKeepsUnitOnceMoved));
  }
}
