import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { DraftNotice } from '@/components/ui/DraftNotice';
import { TextField } from '@/components/ui/TextField';
import { useDraft } from '@/components/ui/useDraft';
import { useLargeText } from '@/components/ui/useLargeText';
import { TOPICS, type Topic } from '@/constants/scales';
import { space } from '@/constants/tokens';
import { TEXT_LIMITS, type TypedField } from '@/reports/request';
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
  const [range, setRange] = useState(() => usualRange(today));
  const [sections, setSections] = useState<readonly Topic[]>(reportSections);
  const [label, setLabel] = useState(reportLabel);
  const comment = useDraft('report-comment', '');
  // One made today is a try at this report, and not the one before it.
  const last = useHistoryQuery().data?.find(
    ({ kind, createdAt }) => kind === 'pdf' && dayOf(createdAt) < today,
  );
  const request = { range, sections, label: tidyNote(label), comment: tidyNote(comment.text) };
  // Large text needs the width for "Complications".
  const tight = useLargeText() && styles.tight;
  const typed = request.label !== reportLabel || request.comment !== '';
  return (
    <GenerateFrame kind="pdf" request={request} generate={generateReport} typed={typed}>
      <DraftNotice draft={comment} />
      <RangeCard range={range} onChange={setRange} today={today} since={last?.rangeEnd} />
      <Card title={t('reports.pdf.sections')} style={tight}>
        {TOPICS.map((section) => (
          <ChoiceRow
            key={section}
            testID={`section-${section}`}
            role="checkbox"
            style={tight}
            title={t(`reports.section.${section}`)}
            checked={sections.includes(section)}
            onPress={() => setSections(toggleIn(TOPICS, sections, section))}
          />
        ))}
        <AppText variant="small" tone="muted">
          {t('reports.pdf.sectionsHint')}
        </AppText>
      </Card>
      <Card title={t('reports.pdf.cover')}>
        <LimitedField field="label" text={label} setText={setLabel} />
        <LimitedField field="comment" text={comment.text} setText={comment.setText} />
      </Card>
    </GenerateFrame>
  );
}

const styles = StyleSheet.create({ tight: { paddingHorizontal: space.xs } });
