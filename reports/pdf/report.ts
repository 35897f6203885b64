import { pageHeightOf, PAPERS } from '@/constants/paper';
import { TOPICS } from '@/constants/scales';
import type { Day, DiaryDay } from '@/types/records';
import { summariseDays } from '@/utils/summary';
import { formatRange } from '@/wording/dateFormats';
import type { Wording } from '@/wording/phrases';
import { daysShown, symptomSections, type Report } from './context';
import { cover } from './cover';
import { tag } from './html';
import { paginate, renderPages, roomUnder } from './pages';
import type { ReportRequest } from './request';
import { chosenSections, scalesSection } from './sections';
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
  const summary = summariseDays(daysShown(allDays, sections), range, today);
  // What is not ticked is dropped here, so that no part can show it by mistake.
  summary.symptomDays = daysShown(summary.days, symptomSections(sections));
  for (const topic of TOPICS)
    if (topic !== 'notes' && !sections.includes(topic)) summary[topic] = null;
  const title = label.replace(/\s+/g, ' ') || t('common.appName');
  const report: Report = {
    ...wording,
    terms: 'clinical',
    summary,
    sections,
    comment,
    title,
    timeZone,
  };
  const paper = PAPERS[locale];
  const { page, overflow } = cover(report, pageHeightOf(paper));
  const inside = [...overflow, ...chosenSections(report), ...scalesSection(report)];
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
