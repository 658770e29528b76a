export const REPORT_TARGETS = ['place', 'event', 'truck_stop', 'trip', 'visit_report'];

export const REPORT_REASONS = ['closed', 'wrong_info', 'duplicate', 'abuse'];

export const CASE_STATES = ['open', 'hidden', 'restored'];

export const REPORTS_TO_HIDE = 3;

/** On a public server, a report counts only from an account this old, and only this often in 24 hours. */
export const REPORT_GUARDS = { accountAgeHours: 24, countedPerDay: 5 };

export const REPORT_NOTE_LENGTH = 300;

/** A report is active until a moderator restores its target, except while its sender is suspended. */
export const isActiveReport = (report) => !report.dismissed && !report.suspensionId;

/** The author's own report, and one that a guard caught, are shown to moderators but never count. */
export const isCounted = (report) => isActiveReport(report) && !report.byAuthor && !report.uncounted;

export const countReports = (reports) => reports.filter(isCounted).length;

/** Whether a target is out of public view (`hidden`), and whether that is settled and awaits no review (`removed`). */
export function moderationFlags({ caseState, reports, authorSuspended }) {
  const reportCount = countReports(reports);
  const removed = caseState === 'hidden' || authorSuspended;
  return { reportCount, removed, hidden: removed || reportCount >= REPORTS_TO_HIDE };
}

/** `{ reason, count }` for the active reports, commonest reason first. */
export const tallyReasons = (reports) =>
  REPORT_REASONS.map((reason) => ({
    reason,
    count: reports.filter((report) => isActiveReport(report) && report.reason === reason).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);

/** What is hidden still opens for its author, and for moderators. */
export const isOpenTo = (user, { hidden, createdBy }) => !hidden || createdBy === user.id || user.isModerator;
