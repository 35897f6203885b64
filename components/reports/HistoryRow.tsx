import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { AppText } from '@/components/ui/AppText';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { space } from '@/constants/tokens';
import { useTextScale } from '@/device/textSize';
import { shareGenerated, type HistoryItem } from '@/store/history';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { orToast } from '@/store/toasts';
import { describeFile } from './describeFile';

interface HistoryRowProps {
  item: HistoryItem;
  onDelete: () => void;
}

export function HistoryRow({ item, onDelete }: HistoryRowProps): ReactElement {
  const styles = useStyles();
  const wording = useWording();
  const { t } = wording;
  const dispatch = useStoreDispatch();
  const stacked = useTextScale() > 1.4;
  const { kind, range, created } = describeFile(item, wording);
  const what = `${kind}, ${range}`;
  const missing = item.missing ? t('reports.history.missing') : '';
  return (
    <View testID="history-row" style={styles.row}>
      <Tap
        testID="open-file"
        label={`${what}. ${created}. ${missing}`.trim()}
        onPress={() => router.push(`/report/${item.id}`)}
        style={stacked ? styles.wordsAbove : styles.words}
      >
        <AppText strong>{kind}</AppText>
        <AppText variant="small">{range}</AppText>
        <AppText variant="small" tone="muted">
          {created}
        </AppText>
        {item.missing && (
          <AppText variant="small" tone="danger" strong>
            {missing}
          </AppText>
        )}
      </Tap>
      {!item.missing && (
        <IconButton
          testID="share-file"
          icon="share-outline"
          label={t('reports.history.share', { what })}
          onPress={() => dispatch(orToast(() => shareGenerated(item)))}
        />
      )}
      <IconButton
        testID="delete-file"
        icon="trash-outline"
        tone="danger"
        label={t('reports.history.delete', { what })}
        onPress={onDelete}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  words: { flex: 1 },
  wordsAbove: { width: '100%' },
}));
