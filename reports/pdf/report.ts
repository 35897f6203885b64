import { pageHeightOf, PAPERS } from '@/constants/paper';
import { TOPICS } from '@/constants/scales';
import type { Day, DiaryDay } from '@/types/records';
import { summariseDays } from '@/utils/summary';
import { formatRange } from '@/wording/dateFormats';
import type { Wording } from '@/wording/phrases';
import { daysShown, type Report } from './context';
import { cover } from './cover';
import { dayTable } from './dayTable';
import { tag } from './html';
import { paginate, renderPages, roomUnder } from './pages';
import type { ReportRequest } from './request';
import { scalesSection, topicSections } from './sections';
import { reportStyles } from './styles';

/** The report runs nothing and fetches nothing, wherever it is opened. */
const POLICY = "default-src 'none'; style-src 'unsafe-inline'";

/** When and where a report is made. */
export interface Occasion {
  today: Day;
  timeZone: string;
  /** In points, for the stylesheet. It is 0 where the printer adds the margin itself. */
  pageMargin: number;
}

/** The whole report as HTML, from the days of its range. */
export function reportHtml(
  { range, sections, label, comment }: ReportRequest,
  allDays: DiaryDay[],
  { today, timeZone, pageMargin }: Occasion,
  wording: Wording,
): string {
  const { t, locale } = wording;
  const days = daysShown(allDays, sections);
  const summary = summariseDays(days, range, today);
  // What is not ticked is dropped here, so that no part can show it by mistake.
  for (const section of TOPICS.filter((topic) => !sections.includes(topic))) {
    summary[section] = null;
    if (summary.week) summary.week[section] = null;
  }
  const title = label.replace(/\s+/g, ' ') || t('common.appName');
  const report: Report = { ...wording, summary, sections, comment, title, days, timeZone };
  const { page, overleaf } = cover(report);
  const inside = [
    ...overleaf,
    ...topicSections(report),
    ...dayTable(report),
    ...scalesSection(report),
  ];
  const paper = PAPERS[locale];
  const pages = [page, ...paginate(inside, roomUnder(title, pageHeightOf(paper)))];
  return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
${tag('title', `${t('reports.page.kind')}, ${formatRange(range, locale)}`).markup}
<style>${reportStyles(paper, pageMargin)}</style>
</head>
<body>${tag('main', renderPages(pages, report)).markup}</body>
</html>`;
}
