// Counts what a transaction writes, whichever table it goes to, so that one budget covers all that an account stores.

// A rough allowance for each value's share of its row and of the indexes.
const BYTES_PER_VALUE = 32;

const STORES_DATA = /^(insert|update) /;

const sizeOf = (value) => BYTES_PER_VALUE + (typeof value === 'string' ? Buffer.byteLength(value) : 0);

/** A driver calls this for each query of a connection. */
export function meterQuery({ meter }, { sql, parameters }) {
  if (meter && STORES_DATA.test(sql)) for (const value of parameters) meter.bytes += sizeOf(value);
}

/** From now until the transaction ends, the size of each of its writes is added to `meter.bytes`. */
export const meterWrites = (trx, meter) =>
  trx.getExecutor().provideConnection(async (connection) => {
    connection.meter = meter;
  });

/** The hooks of Kysely's PostgreSQL dialect that do the same. Its connections are reused, so each use starts with no meter. */
export const postgresMetering = {
  onCreateConnection(connection) {
    const execute = connection.executeQuery.bind(connection);
    connection.executeQuery = (query) => {
      meterQuery(connection, query);
      return execute(query);
    };
  },
  onReserveConnection(connection) {
    connection.meter = undefined;
  },
};
