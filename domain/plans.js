export const planInForce = (user, nowMs) =>
  user.plusExpiresAt && Date.parse(user.plusExpiresAt) > nowMs ? 'plus' : 'free';
