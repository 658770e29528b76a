export const LIMITS = {
  tripDays: 60,
  tripTitle: 80,
  stopTitle: 200,
  activity: 80,
  bookingDetail: 80,
  address: 300,
  displayName: 60,
  note: 5000,
  stopsPerDay: 100,
  stopsPerTrip: 2000,
  ideasPerTrip: 500,
  ideasBatchKb: 1500,
  passwordMin: 8,
  // bcrypt ignores everything past this, so longer passwords are refused.
  passwordBytes: 72,
  sessions: 50,
  sessionIdleDays: 90,
  // What one account may write to the database, in megabytes.
  writtenMb: { minute: 10, day: 100, year: 1000 },
  pageSize: 100,
  photoBytes: 15 * 1024 * 1024,
  calendarBytes: 5 * 1024 * 1024,
};
