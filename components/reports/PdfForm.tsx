import { useState, type ReactElement } from 'react';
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
import { generateReport } from '@/store/generate';
import { useHistoryQuery } from '@/store/history';
import { useStoreSelector, useToday, useWording } from '@/store/hooks';
import { dayOf } from '@/utils/days';
import { toggleIn } from '@/utils/toggle';
import { noteLength, tidyNote } from '@/utils/validation';
import { GenerateFrame } from './GenerateFrame';
import { RangeCard, usualRange } from './RangeCard';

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
  const { t } = useWording();
  const today = useToday();
  const { reportLabel, reportSections } = useStoreSelector((state) => state.settings);
  const [opened] = useState<ReportRequest>(() => ({
    range: usualRange(today),
    sections: reportSections,
    label: reportLabel,
    comment: '',
  }));
  const [fields, setFields] = useState(opened);
  const { range, sections, label, comment } = fields;
  const change = (patch: Partial<ReportRequest>): void => setFields({ ...fields, ...patch });
  // One made today is a try at this report, and not the one before it.
  const last = useHistoryQuery().data?.find(
    ({ kind, createdAt }) => kind === 'pdf' && dayOf(createdAt) < today,
  );
  const request = { range, sections, label: tidyNote(label), comment: tidyNote(comment) };
  // Large text needs the width for "Complications".
  const tight = useLargeText() && styles.tight;
  const typed = request.label !== reportLabel || request.comment !== '';
  // The whole form, or a section that was unticked would come back ticked.
  const draft = useDraft('report', typed ? fields : null, (kept) => setFields(kept ?? opened));
  return (
    <GenerateFrame kind="pdf" request={request} generate={generateReport} typed={typed}>
      <DraftNotice draft={draft} />
      <RangeCard
        range={range}
        onChange={(next) => change({ range: next })}
        today={today}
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
