import { bristolPicture } from '@/art/bristol';
import { torsoPicture } from '@/art/torso';
import { bristolChart, stoolCountChart } from '@/charts/barCharts';
import type { Chart, ChartOptions } from '@/charts/drawing';
import { hbiChart } from '@/charts/hbiChart';
import { painChart, weightChart, wellBeingChart } from '@/charts/trendCharts';
import { BRISTOL_TYPES, PAIN_REGIONS, type Topic } from '@/constants/scales';
import type { RangeSummary } from '@/types/summary';
import { formatDay, formatTime } from '@/wording/dateFormats';
import { describeTopic } from '@/wording/describeSummary';
import { infoSections } from '@/wording/infoPages';
import type { Report } from './context';
import { drawing, figureTable, tag, type Content, type Html } from './html';

/** In CSS pixels: about the width between the margins. */
const FULL_WIDTH = 680;

type Draw = (summary: RangeSummary, options: ChartOptions) => Chart | null;

function chart(draw: Draw, report: Report, width = FULL_WIDTH): Content {
  return drawing(draw(report.summary, { width, scheme: 'light', wording: report })?.svg);
}

/** On the cover, since it is what a doctor looks for first. */
export function hbiFigure(report: Report): Content {
  return [chart(hbiChart, report), tag('p.muted', describeTopic(report.summary, 'hbi', report))];
}

function bowel(report: Report): Content {
  const { t } = report;
  const { blood, urgent, movements } = report.summary.bowel!;
  const counts = figureTable(
    [t('reports.section.bowel'), t('reports.page.count')],
    [
      [t('insights.figure.movements'), movements],
      [t('insights.figure.blood'), blood.movements],
      [t('insights.figure.urgent'), urgent.movements],
    ],
  );
  return [
    tag('h3', t('insights.heading.stoolCount')),
    chart(stoolCountChart, report),
    tag('h3', t('insights.heading.bristol')),
    tag('div.columns', tag('div.wide', chart(bristolChart, report, 440)), tag('div', counts)),
  ];
}

function pain(report: Report): Content {
  const { t } = report;
  const counts = report.summary.pain!.byRegion;
  const rows = PAIN_REGIONS.filter((region) => counts[region] > 0)
    .sort((a, b) => counts[b] - counts[a])
    .map((region) => [t(`scales.region.${region}.term`), counts[region]]);
  const torso = tag(
    'div.torso',
    tag('div.sides', tag('span', t('reports.page.right')), tag('span', t('reports.page.left'))),
    drawing(torsoPicture({ scheme: 'light', counts })),
  );
  const table = figureTable([t('reports.page.region'), t('reports.page.readings')], rows);
  return [
    tag('h3', t('insights.heading.dailyPeak')),
    chart(painChart, report),
    tag('h3', t('insights.heading.regions')),
    tag('div.columns', torso, tag('div', rows.length > 0 ? table : t('insights.noRegions'))),
  ];
}

function complications({ t, summary }: Report): Content {
  const rows = summary.complications!.frequency.map(({ code, days }) => {
    const [term, name] = [
      t(`scales.complication.${code}.term`),
      t(`scales.complication.${code}.name`),
    ];
    return [term === name ? term : `${term} (${name.toLowerCase()})`, days];
  });
  return (
    rows.length > 0 && figureTable([t('reports.page.complication'), t('reports.page.days')], rows)
  );
}

function notes({ days, locale, uses24HourClock }: Report): Content {
  return days.flatMap(({ day, records }) =>
    records.notes.map(({ occurredAt, text }) =>
      tag(
        'div.note',
        tag(
          'div.muted',
          `${formatDay(day, 'medium', locale)}, ${formatTime(occurredAt, { uses24HourClock })}`,
        ),
        tag('div.typed', text),
      ),
    ),
  );
}

/** Each is called only when its part of the summary has something in it. */
const BODIES = {
  bowel,
  pain,
  wellBeing: (report) => chart(wellBeingChart, report),
  complications,
  weight: (report) => chart(weightChart, report),
  notes,
} satisfies Record<Exclude<Topic, 'hbi'>, (report: Report) => Content>;

export function topicSection(topic: keyof typeof BODIES, report: Report): Content {
  if (!report.sections.includes(topic)) return null;
  return tag(
    topic === 'notes' ? 'section' : 'section.whole',
    tag('h2', report.t(`reports.section.${topic}`)),
    tag('p.lead', describeTopic(report.summary, topic, report)),
    report.summary[topic] && BODIES[topic](report),
  );
}

export function scalesSection({ t }: Report): Html {
  const stools = BRISTOL_TYPES.map((type) =>
    tag(
      'div',
      drawing(bristolPicture(type, 'light'), 'stool'),
      tag('b', t('scales.bristolType', { type })),
      tag('div', t(`scales.bristol.${type}.name`)),
    ),
  );
  return tag(
    'section.whole.scales',
    tag('h2', t('info.scales.title')),
    infoSections('scales', t).map(({ name, heading, lines }) => [
      tag('h3', heading),
      lines.map(({ text, bullet }) => tag(bullet ? 'p.bullet' : 'p', text)),
      name === 'bristol' && tag('div.stools', stools),
    ]),
  );
}
