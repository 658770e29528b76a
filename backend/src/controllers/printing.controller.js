import { safeFileName } from '../../../domain/text.js';
import { printPlan } from '../services/printing/printPlan.js';
import { languageOf } from '../services/wording.js';

export async function sendPlan(context) {
  const { req, res, query } = context;
  const { title, pdf } = await printPlan(context, { ...query, language: languageOf(req) });
  res
    .attachment(safeFileName(`${title}.pdf`))
    .set('Cache-Control', 'private, no-store')
    .end(pdf);
}
