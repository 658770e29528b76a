import { z } from 'zod';
import { INVITE_LABEL_LENGTH, INVITE_ROLES } from '../trips/invites.js';
import { id, optionalText } from './common.js';

const role = z.enum(INVITE_ROLES, { error: 'The role must be editor or viewer.' });

export const newInvite = z.object({
  id: id.optional(),
  role: role.default('editor'),
  label: optionalText('label', INVITE_LABEL_LENGTH).default(''),
});

export const memberChanges = z.object({ role });
