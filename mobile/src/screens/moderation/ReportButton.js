export const ReportButton = () => null;
