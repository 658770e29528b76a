import { z } from 'zod';
import { CASE_STATES, REPORT_NOTE_LENGTH, REPORT_REASONS, REPORT_TARGETS } from '../community/reports.js';
import { id, optionalText, paging } from './common.js';

const oneOf = (label, values) => z.enum(values, { error: `${label} must be one of: ${values.join(', ')}.` });

const note = optionalText('note', REPORT_NOTE_LENGTH).default('');

/** For a trip, `targetId` is the community trip's id. */
export const reportTarget = z.object({ targetType: oneOf('targetType', REPORT_TARGETS), targetId: id });

export const reportInput = reportTarget.extend({
  id: id.optional(),
  reason: oneOf('The reason', REPORT_REASONS),
  note,
});

export const caseSearch = z.object({
  state: oneOf('state', CASE_STATES).default('open'),
  ...paging,
});

export const decisionInput = z.object({ action: oneOf('The action', ['hide', 'restore']), note });

/** With `reportId`, the account that sent that report. Otherwise the author of the case's content. */
export const suspensionInput = z.object({ caseId: id, reportId: id.optional() });
