import { PayrollService } from '../services/payroll.service.js';
import { RecordsService } from '../services/records.service.js';
import { toCommand } from './requests.js';

export class PayrollController {
  static save(request) {
    return toCommand(request, RecordsService.checkedBy(PayrollService.requireOneRunPerPeriod));
  }

  static pay(request) {
    return toCommand(request, PayrollService.pay);
  }
}
