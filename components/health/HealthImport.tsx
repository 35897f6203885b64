import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { Row } from '@/components/ui/Row';
import { useAction } from '@/components/ui/useAction';
import { space } from '@/constants/tokens';
import { useAnnouncement } from '@/device/announce';
import { HEALTH_APP, importFromHealth } from '@/store/health';
import { useStoreDispatch, useToday, useWording } from '@/store/hooks';
import type { ImportResult } from '@/types/health';
import { formatWeight, weightLimit } from '@/utils/weight';
import { nameDay, type Wording } from '@/wording/phrases';

/** A first import can bring thousands. */
const NEWEST_LISTED = 3;

function describeImport({ added, outOfRange, found, own }: ImportResult, wording: Wording): string {
  const { t, weightUnit } = wording;
  const app = t(`${HEALTH_APP}.name`);
  if (found === 0) return t(`${HEALTH_APP}.empty`, { how: t(`${HEALTH_APP}.howToAllow`) });
  if (found === own) return t('health.import.onlyOwn', { app });
  const count = added.length;
  const limits = { min: weightLimit('min', weightUnit), max: weightLimit('max', weightUnit) };
  const sentences = [
    count > 0 ? t('health.import.added', { count }) : t('health.import.nothingNew'),
    outOfRange > 0 && t('health.import.outOfRange', { skipped: outOfRange, ...limits }),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** "Import from Health", with what came in beneath. It leaves what is typed in the form alone. */
export function HealthImport({ onImported }: { onImported: () => void }): ReactElement {
  const wording = useWording();
  const { t, weightUnit } = wording;
  const today = useToday();
  const dispatch = useStoreDispatch();
  const { run, busy, problem } = useAction();
  const [result, setResult] = useState<ImportResult | null>(null);
  const outcome = result ? describeImport(result, wording) : '';
  useAnnouncement(outcome);

  const importAll = async (): Promise<void> => {
    Keyboard.dismiss();
    setResult(null);
    setResult(await dispatch(importFromHealth()));
    onImported();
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
      {result && (
        <View style={styles.result}>
          <AppText testID="import-outcome" variant="small">
            {outcome}
          </AppText>
          {result.added.slice(0, NEWEST_LISTED).map(({ id, date, kg }) => (
            <Row key={id} testID="imported-weight" accessible style={styles.weight}>
              <AppText>{nameDay(date, today, wording)}</AppText>
              <AppText strong>{formatWeight(kg, weightUnit)}</AppText>
            </Row>
          ))}
          {result.added.length > NEWEST_LISTED && (
            <AppText variant="small" tone="muted">
              {t('health.import.earlier', { earlier: result.added.length - NEWEST_LISTED })}
            </AppText>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { gap: space.sm },
  weight: { justifyContent: 'space-between' },
});
