import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { AppText, Eyebrow } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/components/ui/theme';
import { corner, space } from '@/constants/tokens';
import { useWording } from '@/store/hooks';
import type { Entry } from '@/types/entry';
import { describeEntry } from '@/wording/describeEntry';
import { EntryPicture } from './EntryPicture';

interface ReplaceSheetProps {
  pairs: { stored: Entry; next: Entry }[];
  onConfirm: () => void;
  onCancel: () => void;
}

/** Shows a day's answer beside the one that would replace it. */
export function ReplaceSheet({ pairs, ...answers }: ReplaceSheetProps): ReactElement {
  const styles = useStyles();
  const wording = useWording();
  const { t } = wording;
  const side = (role: 'from' | 'to', entry: Entry): ReactElement => (
    <View style={[styles.side, role === 'to' && styles.next]}>
      <Eyebrow>{t(`entry.replace.${role}`)}</Eyebrow>
      <EntryPicture of={entry} />
      <AppText strong centred maxScale={1.4}>
        {describeEntry(entry, wording).title}
      </AppText>
    </View>
  );
  return (
    <ConfirmSheet
      title={t('entry.replace.title')}
      confirmLabel={t('entry.replace.confirm')}
      cancelLabel={t('entry.replace.cancel')}
      {...answers}
    >
      {pairs.map(({ stored, next }) => (
        <View key={next.kind} style={styles.sides}>
          {side('from', stored)}
          <Icon name="arrow-forward" tone="muted" />
          {side('to', next)}
        </View>
      ))}
    </ConfirmSheet>
  );
}

const useStyles = themedStyles((palette) => ({
  sides: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginBottom: space.sm },
  side: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.snug,
    paddingHorizontal: space.xs,
    borderRadius: corner.md,
    backgroundColor: palette.well,
  },
  next: { backgroundColor: palette.accentTint },
}));
