import { useState, type ReactElement } from 'react';
import { BackupButton } from './BackupButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Problem } from '@/components/ui/Problem';
import { useAction } from '@/components/ui/useAction';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { damageDismissed, type DiaryFailure } from '@/store/diaryStatus';
import { rescueDiary, setAsideAndRestart } from '@/store/rescue';
import { restartWhenIdle } from '@/store/startup';
import type { BackupFile } from '@/types/backup';
import { describeRescue } from '@/wording/describeRescue';
import { FailureScreen } from '@/components/shell/FailureScreen';

const EXPLANATIONS = {
  damaged: 'startup.damaged',
  noStorage: 'startup.diskFull',
  newer: 'startup.newerDiary',
  otherTab: 'common.failure.otherTab',
  unreachable: 'common.failure.unreachable',
  unknown: 'common.failure.unknown',
} as const satisfies Record<DiaryFailure, string>;

function PartialBackup(): ReactElement {
  const wording = useWording();
  const [report, setReport] = useState<string[]>([]);
  const make = async (): Promise<BackupFile> => {
    const { file, entries, losses } = await rescueDiary();
    setReport(describeRescue(entries, losses, wording));
    return file;
  };
  return (
    <>
      <BackupButton
        testID="rescue"
        look="secondary"
        label={wording.t('startup.rescue.backUp')}
        make={make}
      />
      {report.length > 0 && (
        <AppText testID="rescue-report" variant="small">
          {report.join('\n')}
        </AppText>
      )}
    </>
  );
}

function SetAside(): ReactElement {
  const { t } = useWording();
  const { run, busy, problem } = useAction();
  const [asking, setAsking] = useState(false);
  const confirm = (): void => {
    setAsking(false);
    void run(setAsideAndRestart);
  };
  return (
    <>
      <Button
        testID="set-aside"
        look="danger"
        label={t('startup.setAside.button')}
        busy={busy}
        onPress={() => setAsking(true)}
      />
      <Problem message={problem?.message} />
      {asking && (
        <ConfirmSheet
          destructive
          title={t('startup.setAside.title')}
          confirmLabel={t('startup.setAside.confirm')}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        >
          <AppText>{t('startup.setAside.body')}</AppText>
        </ConfirmSheet>
      )}
    </>
  );
}

interface RescueScreenProps {
  failure: DiaryFailure;
  /** The damage was found in use, so the rest of the diary still works. */
  diaryIsOpen: boolean;
}

/** Says why the diary would not open or cannot be read, and offers each way out that could help. */
export function RescueScreen({ failure, diaryIsOpen }: RescueScreenProps): ReactElement {
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const fileAtFault = failure !== 'noStorage';
  return (
    <FailureScreen
      title={t(failure === 'damaged' ? 'startup.damagedTitle' : 'startup.failedTitle')}
      lines={[`${t(EXPLANATIONS[failure])} ${t('startup.untouched')}`]}
      retryLabel={diaryIsOpen ? t('startup.carryOn') : undefined}
      onRetry={diaryIsOpen ? () => dispatch(damageDismissed()) : restartWhenIdle}
    >
      {failure !== 'otherTab' && (
        <Card title={t('startup.rescue.title')}>
          {fileAtFault && failure !== 'newer' && (
            <AppText variant="small" tone="muted">
              {t('startup.rescue.steps')}
            </AppText>
          )}
          {failure !== 'newer' && <PartialBackup />}
          {fileAtFault && <SetAside />}
        </Card>
      )}
    </FailureScreen>
  );
}
