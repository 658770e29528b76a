// Crockford's base 32, which leaves out the letters that look like digits. Twenty of them are 100 bits.
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 20;

export const formatRecoveryCode = (code) => code.match(/.{4}/g).join('-');

/** A code as it was made, from one copied off paper: in any case, with any spacing, and with O for 0 or I for 1. */
export const readRecoveryCode = (typed) =>
  typed
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
