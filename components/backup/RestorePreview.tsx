import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Eyebrow } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { space } from '@/constants/tokens';
import { useToday, useWording } from '@/store/hooks';
import type { ItemGroup, RestoreEffects } from '@/types/backup';
import { withBroughtBack } from '@/utils/mergeDiaries';
import { toggleIn } from '@/utils/toggle';
import {
  describeRestore,
  listDeletedHere,
  listLosses,
  type ListedGroup,
} from '@/wording/describeRestore';

/** A file can differ on thousands of days, which are drawn this many at a time. */
const PAGE = 31;

interface GroupListProps {
  testID: string;
  title: string;
  hint?: string;
  groups: ListedGroup[];
  draw: (group: ListedGroup) => ReactElement;
}

function GroupList({ testID, title, hint, groups, draw }: GroupListProps): ReactElement | null {
  const { t } = useWording();
  const [shown, setShown] = useState(PAGE);
  if (groups.length === 0) return null;
  return (
    <View testID={testID} style={styles.list}>
      <Eyebrow>{title}</Eyebrow>
      {hint !== undefined && (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      )}
      {groups.slice(0, shown).map(draw)}
      {groups.length > shown && (
        <Button
          testID={`${testID}-more`}
          look="secondary"
          label={t('backup.preview.more', { count: groups.length - shown })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </View>
  );
}

function drawLoss({ group, name, lines }: ListedGroup): ReactElement {
  return (
    <View key={group}>
      <AppText strong>{name}</AppText>
      <AppText variant="small">{lines.join('\n')}</AppText>
    </View>
  );
}

interface RestorePreviewProps {
  effects: RestoreEffects;
  onConfirm: (bringBack: ItemGroup[]) => void;
  onCancel: () => void;
}

/** Names all that a restore would change, remove or could bring back, and totals it as ticked. */
export function RestorePreview({
  effects,
  onConfirm,
  onCancel,
}: RestorePreviewProps): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const [bringBack, setBringBack] = useState<ItemGroup[]>([]);
  const losses = useMemo(() => listLosses(effects, wording), [effects, wording]);
  const deleted = useMemo(() => listDeletedHere(effects, wording), [effects, wording]);
  const offered = deleted.map(({ group }) => group);
  const totals = describeRestore(withBroughtBack(effects, bringBack), 'will', useToday(), wording);
  return (
    <ConfirmSheet
      title={t('backup.preview.title')}
      confirmLabel={t('backup.preview.confirm')}
      onConfirm={() => onConfirm(bringBack)}
      onCancel={onCancel}
    >
      <GroupList
        testID="losses"
        title={t('backup.preview.losses')}
        groups={losses}
        draw={drawLoss}
      />
      <GroupList
        testID="deleted-here"
        title={t('backup.preview.deletedHere')}
        hint={t('backup.preview.bringBack')}
        groups={deleted}
        draw={({ group, name, lines }) => (
          <ChoiceRow
            key={group}
            testID={`bring-back-${group}`}
            role="checkbox"
            checked={bringBack.includes(group)}
            title={name}
            detail={lines.join('\n')}
            onPress={() => setBringBack(toggleIn(offered, bringBack, group))}
          />
        )}
      />
      <AppText testID="restore-preview" strong>
        {totals.join('\n')}
      </AppText>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm, paddingBottom: space.sm } });
