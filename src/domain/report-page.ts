/** The report's A4 page in points. Its style sheet and the print adapter both read it. */
export const REPORT_PAGE = {
  width: 595,
  height: 842,
  margins: { top: 38, right: 42, bottom: 42, left: 42 },
} as const;
