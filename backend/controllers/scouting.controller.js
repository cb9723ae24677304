import { invalid } from '../../valueobjects/index.js';
import { ScoutingService } from '../services/scouting.service.js';
import { pathId, toCommand } from './requests.js';

export class ScoutingController {
  static save(request) {
    return toCommand(request, ScoutingService.save);
  }

  static async attachPhoto(req, res) {
    if (!req.file) throw invalid({ photo: 'Send the photo as the multipart field "photo".' });
    res.json(await ScoutingService.attachPhoto(req.user, pathId(req.params.id), req.file.buffer));
  }

  static async photo(req, res) {
    const { media_type, content } = await ScoutingService.photo(req.user, pathId(req.params.id));
    res.type(media_type).send(content);
  }
}
