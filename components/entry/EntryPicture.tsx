import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bristolPicture } from '@/art/bristol';
import { painFace, wellBeingFace } from '@/art/faces';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { themedStyles, useScheme } from '@/components/ui/theme';
import { corner } from '@/constants/tokens';
import type { Entry, EntryKind } from '@/types/entry';

const SIZE = 40;

const ICONS: Partial<Record<EntryKind, IconName>> = {
  complications: 'medkit-outline',
  mass: 'hand-left-outline',
  weight: 'scale-outline',
  note: 'create-outline',
};

/** The picture of an entry, or of a typical one of its kind. */
export function EntryPicture({ of }: { of: Entry | EntryKind }): ReactElement {
  const styles = useStyles();
  const scheme = useScheme();
  const [kind, entry] = typeof of === 'string' ? [of, null] : [of.kind, of];
  const icon = ICONS[kind];
  if (icon) {
    return (
      <View style={styles.disc}>
        <Icon name={icon} size={20} tone="accent" />
      </View>
    );
  }
  const svg =
    kind === 'bowel'
      ? bristolPicture(entry?.kind === kind ? entry.bristolType : 4, scheme)
      : kind === 'pain'
        ? painFace(entry?.kind === kind ? entry.score : 6, scheme)
        : wellBeingFace(entry?.kind === 'well-being' ? entry.value : 0, scheme);
  return <Picture svg={svg} width={SIZE} />;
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
