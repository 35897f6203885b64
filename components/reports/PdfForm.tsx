import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { DraftNotice } from '@/components/ui/DraftNotice';
import { TextField } from '@/components/ui/TextField';
import { useDraft } from '@/components/ui/useDraft';
import { useLargeText } from '@/components/ui/useLargeText';
import { SECTIONS } from '@/constants/scales';
import { space } from '@/constants/tokens';
import { TEXT_LIMITS, type ReportRequest, type TypedField } from '@/reports/pdf/request';
import { generateReport, REPORT_DRAFT } from '@/store/generate';
import { useHistoryQuery } from '@/store/history';
import { useStoreSelector, useToday, useWording } from '@/store/hooks';
import { dayOf } from '@/utils/days';
import { rangeOfDates, USUAL_DATES, type Dates } from '@/utils/ranges';
import { toggleIn } from '@/utils/toggle';
import { noteLength, tidyNote } from '@/utils/validation';
import { GenerateFrame } from './GenerateFrame';
import { RangeCard } from './RangeCard';
import { useFileForm } from './useFileForm';

type Fields = Omit<ReportRequest, 'range'> & { dates: Dates };

interface LimitedFieldProps {
  field: TypedField;
  text: string;
  setText(text: string): void;
}

function LimitedField({ field, text, setText }: LimitedFieldProps): ReactElement {
  const { t } = useWording();
  const [length, limit] = [noteLength(tidyNote(text)), TEXT_LIMITS[field]];
  return (
    <>
      <TextField
        testID={`report-${field}`}
        label={t(`reports.pdf.${field}`)}
        multiline={field === 'comment'}
        invalid={length > limit}
        value={text}
        onChangeText={setText}
      />
      <AppText variant="small" tone={length > limit ? 'danger' : 'muted'}>
        {t('reports.pdf.counter', { length, limit })}
      </AppText>
    </>
  );
}

export function PdfForm(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const { reportLabel, reportSections } = useStoreSelector((state) => state.settings);
  const usual: Fields = {
    dates: USUAL_DATES,
    sections: reportSections,
    label: reportLabel,
    comment: '',
  };
  const form = useFileForm(usual, ({ dates, sections, label, comment }, day, onProgress) => {
    const typed = { label: tidyNote(label), comment: tidyNote(comment) };
    return generateReport(
      { range: rangeOfDates(dates, day), sections, ...typed },
      wording,
      onProgress,
    );
  });
  const { fields, change } = form;
  const { dates, sections, label, comment } = fields;
  const unsaved = !form.isMade && !isEqual({ dates, sections, label, comment }, usual);
  // A draft from an earlier release has no `dates`, so it keeps the usual ones.
  const draft = useDraft(REPORT_DRAFT, unsaved ? fields : null, (kept) => change(kept ?? usual));
  // One made today is a try at this report, and not the one before it.
  const last = useHistoryQuery().data?.find(
    ({ kind, createdAt }) => kind === 'pdf' && dayOf(createdAt) < today,
  );
  // Large text needs the width for "Complications".
  const tight = useLargeText() && styles.tight;
  const typed = tidyNote(label) !== reportLabel || tidyNote(comment) !== '';
  return (
    <GenerateFrame kind="pdf" form={form} typed={typed}>
      <DraftNotice draft={draft} />
      <RangeCard
        dates={dates}
        onChange={(next) => change({ dates: next })}
        since={last?.rangeEnd}
      />
      <Card title={t('reports.pdf.sections')} style={tight}>
        {SECTIONS.map((section) => (
          <ChoiceRow
            key={section}
            testID={`section-${section}`}
            role="checkbox"
            style={tight}
            title={t(`reports.section.${section}`)}
            checked={sections.includes(section)}
            disabled={form.busy}
            onPress={() => change({ sections: toggleIn(SECTIONS, sections, section) })}
          />
        ))}
        <AppText variant="small" tone="muted">
          {t('reports.pdf.sectionsHint')}
        </AppText>
      </Card>
      <Card title={t('reports.pdf.cover')}>
        <LimitedField field="label" text={label} setText={(text) => change({ label: text })} />
        <LimitedField
          field="comment"
          text={comment}
          setText={(text) => change({ comment: text })}
        />
      </Card>
    </GenerateFrame>
  );
}

const styles = StyleSheet.create({ tight: { paddingHorizontal: space.xs } });
