export const REPORT_TARGETS = ['place', 'event', 'truck_stop', 'trip'];

export const REPORT_REASONS = ['closed', 'wrong_info', 'duplicate', 'abuse'];

export const CASE_STATES = ['open', 'hidden', 'restored'];

export const REPORTS_TO_HIDE = 3;

export const REPORT_NOTE_LENGTH = 300;

/** A report stands until a moderator restores its target. The author's own is shown to moderators, but never counts. */
export const countReports = (reports) => reports.filter((report) => !report.dismissed && !report.byAuthor).length;

/** `{ reason, count }` for the reports that stand, most given first. */
export const tallyReasons = (reports) =>
  REPORT_REASONS.map((reason) => ({
    reason,
    count: reports.filter((report) => !report.dismissed && report.reason === reason).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);

/** What is hidden still opens for its author, and for moderators. */
export const isOpenTo = (user, { hidden, createdBy }) => !hidden || createdBy === user.id || user.isModerator;
