import { PAPERS } from '@/constants/paper';
import type { Day, DiaryDay } from '@/types/records';
import { TOPICS } from '@/constants/scales';
import { formatRange } from '@/wording/dateFormats';
import { summariseDays } from '@/utils/summary';
import type { Wording } from '@/wording/phrases';
import type { Report } from './context';
import { cover } from './cover';
import { dayTable } from './dayTable';
import { tag } from './html';
import type { ReportRequest } from './request';
import { scalesSection, topicSection } from './sections';
import { reportStyles } from './styles';

/** The report runs nothing and fetches nothing, wherever it is opened. */
const POLICY = "default-src 'none'; style-src 'unsafe-inline'";

/** The whole report as one page of HTML, from the days of its range. */
export function reportHtml(
  request: ReportRequest,
  days: DiaryDay[],
  today: Day,
  wording: Wording,
): string {
  const { t, locale } = wording;
  const summary = summariseDays(days, request.range);
  // What is not ticked is dropped here, so that no part can show it by mistake.
  for (const section of TOPICS) {
    if (!request.sections.includes(section)) summary[section] = null;
  }
  const report: Report = { ...request, ...wording, days, summary, today };
  const topics = ['bowel', 'pain', 'wellBeing', 'complications', 'weight'] as const;
  const title = tag('title', `${t('reports.page.kind')}, ${formatRange(request.range, locale)}`);
  const content = tag(
    'main',
    cover(report),
    topics.map((topic) => topicSection(topic, report)),
    dayTable(report),
    topicSection('notes', report),
    scalesSection(report),
  );
  return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
${title.markup}
<style>${reportStyles(PAPERS[locale])}</style>
</head>
<body>${content.markup}</body>
</html>`;
}
