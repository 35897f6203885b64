import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { Row } from '@/components/ui/Row';
import { SubScreen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { previewReport } from '@/device/print';
import { checkPresent, shareGenerated } from '@/store/history';
import { useWording } from '@/store/hooks';
import type { GeneratedFile } from '@/types/records';
import { CsvPreview } from './CsvPreview';
import { describeFile } from './describeFile';
import { ReportPreview } from './ReportPreview';

const SHARE_IDS = { pdf: 'share-pdf', csv: 'share-csv', csv_key: 'share-key' };
const PLACE = process.env.EXPO_OS === 'web' ? 'web' : 'phone';

/** Shows the first of the files, and offers to share each. The share sheet takes one at a time. */
export function FileScreen({ files }: { files: GeneratedFile[] }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { run, problem } = useAction();
  const [shown] = files;
  const { kind, range } = describeFile(shown, wording);
  const preview = async (): Promise<void> => {
    await checkPresent(shown);
    await previewReport(shown.path);
  };
  return (
    <SubScreen
      title={kind}
      subtitle={range}
      footer={
        <>
          <Problem message={problem?.message} />
          <Row>
            {shown.kind === 'pdf' && (
              <Button
                testID="preview-pdf"
                look="secondary"
                label={t(`reports.file.${PLACE}.preview`)}
                onPress={() => run(preview)}
                style={styles.button}
              />
            )}
            {files.map((file) => (
              <Button
                key={file.id}
                testID={SHARE_IDS[file.kind]}
                look={file === shown ? 'primary' : 'secondary'}
                label={t(`reports.file.${PLACE}.${file.kind}`)}
                onPress={() => run(() => shareGenerated(file))}
                style={styles.button}
              />
            ))}
          </Row>
        </>
      }
    >
      {shown.kind === 'pdf' ? <ReportPreview file={shown} /> : <CsvPreview file={shown} />}
    </SubScreen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
