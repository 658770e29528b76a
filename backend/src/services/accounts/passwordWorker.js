import bcrypt from 'bcryptjs';

const COST = 10;

export const hash = (password) => bcrypt.hashSync(password, COST);

export const matches = ({ password, passwordHash }) => bcrypt.compareSync(password, passwordHash);
