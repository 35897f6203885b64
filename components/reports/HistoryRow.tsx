import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { AppText } from '@/components/ui/AppText';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { useLargeText } from '@/components/ui/useLargeText';
import { space } from '@/constants/tokens';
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
  const stacked = useLargeText();
  const { kind, range, sections, created } = describeFile(item, wording);
  const what = [kind, item.label, range].filter(Boolean).join(', ');
  const missing = item.missing ? t('reports.history.missing') : '';
  return (
    <View testID="history-row" style={styles.row}>
      <Tap
        testID="open-file"
        label={[what, sections, created, missing].filter(Boolean).join('. ')}
        onPress={() => router.push(`/report/${item.id}`)}
        style={stacked ? styles.wordsAbove : styles.words}
      >
        <AppText strong>{kind}</AppText>
        {!!item.label && <AppText>{item.label}</AppText>}
        <AppText variant="small">{range}</AppText>
        {sections !== '' && <AppText variant="small">{sections}</AppText>}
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
