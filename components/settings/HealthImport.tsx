import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { AppText } from '@/components/ui/AppText';
import { Problem } from '@/components/ui/Problem';
import { useAction } from '@/components/ui/useAction';
import { useAnnouncement } from '@/device/announce';
import { HEALTH_APP, importFromHealth } from '@/store/health';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { WEIGHT_LIMITS_KG } from '@/utils/weight';

/** "Import from Health", with its outcome beneath. It leaves what is typed in the form alone. */
export function HealthImport(): ReactElement {
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const { run, busy, problem } = useAction();
  const [outcome, setOutcome] = useState('');
  useAnnouncement(outcome);

  const importAll = async (): Promise<void> => {
    Keyboard.dismiss();
    setOutcome('');
    const { found, added, outOfRange } = await dispatch(importFromHealth());
    if (found === 0) {
      return setOutcome(t('health.import.empty', { how: t(`${HEALTH_APP}.howToAllow`) }));
    }
    const sentences = [
      added > 0 ? t('health.import.added', { count: added }) : t('health.import.nothingNew'),
      outOfRange > 0 && t('health.import.outOfRange', { skipped: outOfRange, ...WEIGHT_LIMITS_KG }),
    ];
    setOutcome(sentences.filter(Boolean).join(' '));
  };

  return (
    <>
      <Button
        testID="health-import"
        look="secondary"
        icon="download-outline"
        label={t('health.import.button')}
        busy={busy}
        onPress={() => run(importAll)}
      />
      <Problem message={problem?.message} />
      {outcome !== '' && (
        <View testID="import-outcome" aria-live="polite">
          <AppText variant="small">{outcome}</AppText>
        </View>
      )}
    </>
  );
}
