/** The `createdBy` that a user is told: their own id for what they added, and never anyone else's. */
export const authorFor = (user, { createdBy }) => (createdBy === user.id ? createdBy : null);
