import { InvoicesService } from '../services/invoices.service.js';
import { toCommand } from './requests.js';

export class InvoicesController {
  static issue(request) {
    return toCommand(request, InvoicesService.issue);
  }

  static void(request) {
    return toCommand(request, InvoicesService.void);
  }

  static savePayment(request) {
    return toCommand(request, InvoicesService.savePayment);
  }
}
