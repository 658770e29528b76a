import { z } from 'zod';
import { currentPassword, email, newPassword } from './auth.js';
import { requiredText } from './common.js';

export const passwordCheck = z.object({ password: currentPassword });

export const emailChange = z.object({ email, password: currentPassword });

export const recovery = z.object({ email, code: requiredText('recoveryCode', 100), password: newPassword });

export const resetLink = z.object({ token: requiredText('token', 100) });

export const passwordReset = resetLink.extend({ password: newPassword });
