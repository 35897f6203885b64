import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { Problem } from '@/components/ui/Problem';
import { SubScreen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/components/ui/useAction';
import { Waiting } from '@/components/ui/Waiting';
import { deleteAllData } from '@/store/deleteAll';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { Refusal } from '@/utils/refusal';

export function DeleteAllScreen(): ReactElement {
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const { run, busy, problem } = useAction();
  const [typed, setTyped] = useState('');
  const word = t('settings.wipe.word');
  const confirm = async (): Promise<void> => {
    if (typed.trim().toUpperCase() !== word) throw new Refusal('settings.wipe.mismatch', { word });
    await dispatch(deleteAllData());
  };
  return (
    <SubScreen
      title={t('settings.wipe.title')}
      footer={
        <Button
          testID="confirm-delete-all"
          look="danger"
          label={t('settings.wipe.confirm')}
          onPress={() => run(confirm)}
        />
      }
    >
      <Card>
        <AppText strong>{t('settings.wipe.warning')}</AppText>
        <AppText tone="muted">{t('settings.wipe.untouched')}</AppText>
        <TextField
          testID="delete-word"
          label={t('settings.wipe.field', { word })}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
        <Problem message={problem?.message} />
      </Card>
      {busy && <Waiting title={t('settings.wipe.underWay')} />}
    </SubScreen>
  );
}
