import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { DINERS, FOODS } from '../meals/diners.js';
import { refusal } from '../messages.js';
import { flag, instant, latitude, longitude, optionalText, requiredText } from './common.js';

const emailError = refusal('email');

export const email = z
  .string(emailError)
  .trim()
  .toLowerCase()
  .max(254, emailError)
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, emailError);

const fitsBcrypt = (password) => new TextEncoder().encode(password).length <= LIMITS.passwordBytes;
const tooLong = refusal('longPassword', { max: LIMITS.passwordBytes });

export const currentPassword = z
  .string(refusal('enterPassword'))
  .min(1, refusal('enterPassword'))
  .refine(fitsBcrypt, tooLong);

export const newPassword = z
  .string(refusal('choosePassword'))
  .min(LIMITS.passwordMin, refusal('shortPassword', { min: LIMITS.passwordMin }))
  .refine(fitsBcrypt, tooLong);

export const displayName = requiredText('ownName', LIMITS.displayName);

export const registration = z.object({
  displayName,
  email,
  password: newPassword,
  // A code, or the link or message that holds it. It is read only where registering needs an invite.
  inviteCode: optionalText('inviteCode', 1000).nullish(),
});

export const credentials = z.object({ email, password: currentPassword });

export const passwordChange = z.object({ currentPassword, newPassword });

const radiusError = { error: 'The home radius must be from 1 to 50 km.' };

const isDistinct = (values) => new Set(values).size === values.length;

const diner = z.object({
  who: z.enum(DINERS),
  avoids: z.array(z.enum(FOODS)).refine(isDistinct, { error: 'Give each food once.' }).default([]),
});

const diners = z
  .array(diner)
  .refine((list) => isDistinct(list.map(({ who }) => who)), { error: 'Give each person once.' });

export const profileChanges = z
  .object({
    displayName,
    homeLat: latitude.nullable(),
    homeLng: longitude.nullable(),
    homeRadiusKm: z.number(radiusError).min(1, radiusError).max(50, radiusError),
    alertEvents: flag,
    alertFoodTrucks: flag,
    alertNewSpots: flag,
    diners,
    recoveryOfferDismissed: flag,
    disclaimerAcceptedAt: instant('disclaimerAcceptedAt').nullable(),
  })
  .partial()
  .refine((changes) => typeof changes.homeLat === typeof changes.homeLng, {
    path: ['homeLat'],
    error: 'Give homeLat and homeLng together.',
  });
