import { Op } from 'sequelize';
import { v7 as uuidV7 } from 'uuid';
import { PAYROLL_CATEGORY, Refusal } from '../../valueobjects/index.js';
import { RecordsService } from './records.service.js';

export class PayrollService {
  /** Nobody is paid twice for the same days. */
  static async requireOneRunPerPeriod({ id, period_start, period_end, lines }, { work }) {
    const overlapping = await work.find('pay-runs', {
      attributes: ['lines'],
      where: { id: { [Op.ne]: id }, period_end: { [Op.gte]: period_start }, period_start: { [Op.lte]: period_end } },
    });
    const taken = new Set(overlapping.flatMap((run) => run.lines.map(({ employee_id }) => employee_id)));
    const message = 'An employee is already in a pay run that covers some of these days.';
    const fields = lines.flatMap((line, index) =>
      taken.has(line.employee_id) ? [[`lines.${index}.employee_id`, message]] : [],
    );
    if (fields.length) throw new Refusal('duplicate', message, { fields: Object.fromEntries(fields) });
  }

  static async pay(write) {
    const run = await RecordsService.save(write);
    for (const { net } of run.lines) {
      write.work.put('expenses', {
        id: uuidV7(),
        farm_id: run.farm_id,
        category: PAYROLL_CATEGORY,
        amount: net,
        date: run.paid_on,
        pay_run_id: run.id,
        updated_at: write.context.at,
      });
    }
    return run;
  }
}
