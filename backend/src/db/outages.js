// A full or failing disk, a busy or closed SQLite file, and PostgreSQL's connection, resource and shutdown classes.
const OUTAGE_CODE =
  /^(ENOSPC|EDQUOT|EFBIG|EIO|EROFS|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|08|53|57P|40P01)/;
// node-postgres reports these without a code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export const isStorageOutage = (error) =>
  OUTAGE_CODE.test(error.code ?? '') || OUTAGE_MESSAGE.test(error.message ?? '');
