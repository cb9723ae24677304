import { acceptance, credentials, invitation, parseInput, registration } from '../../valueobjects/index.js';
import { AccountsService } from '../services/accounts.service.js';
import { UsersService } from '../services/users.service.js';
import { toCommand } from './requests.js';

export class AccountsController {
  static async register(req, res) {
    res.status(201).json(await AccountsService.register(parseInput(registration.schema, req.body ?? {})));
  }

  static async login(req, res) {
    res.json(await AccountsService.login(parseInput(credentials.schema, req.body ?? {})));
  }

  static async invite(req, res) {
    res.status(201).json(await UsersService.invite(req.user, parseInput(invitation.schema, req.body ?? {})));
  }

  static async accept(req, res) {
    res.json(await UsersService.accept(parseInput(acceptance.schema, req.body ?? {})));
  }

  static saveUser(request) {
    return toCommand(request, UsersService.save);
  }
}
