import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { AppText } from '@/components/ui/AppText';
import { TextField } from '@/components/ui/TextField';
import { generateReport } from '@/store/generate';
import { useWording } from '@/store/hooks';
import { TOPICS, type Topic } from '@/constants/scales';
import { toggleIn } from '@/utils/toggle';
import { tidyNote } from '@/utils/validation';
import { GenerateFrame } from './GenerateFrame';

export function PdfForm(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const [sections, setSections] = useState<readonly Topic[]>(TOPICS);
  const [label, setLabel] = useState('');
  const [comment, setComment] = useState('');
  const words = { label: tidyNote(label), comment: tidyNote(comment) };
  return (
    <GenerateFrame
      kind="pdf"
      typed={words.label !== '' || words.comment !== ''}
      generate={(range, onStage) => generateReport({ range, sections, ...words }, wording, onStage)}
    >
      <Card title={t('reports.pdf.sections')}>
        {TOPICS.map((section) => (
          <ChoiceRow
            key={section}
            testID={`section-${section}`}
            role="checkbox"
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
        <TextField
          testID="report-label"
          label={t('reports.pdf.label')}
          value={label}
          onChangeText={setLabel}
        />
        <TextField
          testID="report-comment"
          label={t('reports.pdf.comment')}
          multiline
          value={comment}
          onChangeText={setComment}
        />
      </Card>
    </GenerateFrame>
  );
}
