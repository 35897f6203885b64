import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bristolPicture } from '@/art/bristol';
import { painFace } from '@/art/faces';
import { wellBeingPicture } from '@/art/weather';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { themedStyles, useScheme } from '@/components/ui/theme';
import { corner, type Scheme } from '@/constants/tokens';
import type { Entry, EntryKind, EntryOf } from '@/types/entry';

const SIZE = 40;

type Drawing<Kind extends EntryKind> =
  IconName | ((entry: EntryOf<Kind> | null, scheme: Scheme) => string);

const DRAWINGS: { [Kind in EntryKind]: Drawing<Kind> } = {
  bowel: (entry, scheme) => bristolPicture(entry?.bristolType ?? 4, scheme),
  pain: (entry, scheme) => painFace(entry?.score ?? 6, scheme),
  'well-being': (entry, scheme) => wellBeingPicture(entry?.value ?? 1, scheme),
  complications: 'medkit-outline',
  mass: 'hand-left-outline',
  signs: 'thermometer-outline',
  'no-movement': 'remove-circle-outline',
  weight: 'scale-outline',
  note: 'create-outline',
};

/** The picture of an entry, or of a typical one of its kind. */
export function EntryPicture({ of }: { of: Entry | EntryKind }): ReactElement {
  const styles = useStyles();
  const scheme = useScheme();
  const [kind, entry] = typeof of === 'string' ? [of, null] : [of.kind, of];
  const drawing = DRAWINGS[kind] as Drawing<EntryKind>;
  if (typeof drawing === 'function') return <Picture svg={drawing(entry, scheme)} width={SIZE} />;
  return (
    <View style={styles.disc}>
      <Icon
        name={entry?.kind === 'note' && entry.pinned ? 'pin' : drawing}
        size={20}
        tone="accent"
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.accentTint,
  },
}));
