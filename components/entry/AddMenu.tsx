import type { ReactElement } from 'react';
import { LinkRow } from '@/components/ui/LinkRow';
import { Sheet } from '@/components/ui/Sheet';
import { useToday, useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { shortDate } from '@/wording/phrases';
import { EntryPicture } from './EntryPicture';
import { openNewEntry } from './openEntry';

const MENU = [
  'bowel',
  'pain',
  'well-being',
  'complications',
  'mass',
  'signs',
  'weight',
  'note',
] as const;

export function AddMenu({ day, onClose }: { day: Day; onClose: () => void }): ReactElement {
  const { t, locale } = useWording();
  const today = useToday();
  const title =
    day === today
      ? t('today.addToToday')
      : t('today.addTo', { day: shortDate(day, today, locale) });
  return (
    <Sheet title={title} onClose={onClose}>
      {MENU.map((kind) => (
        <LinkRow
          key={kind}
          testID={`add-${kind}`}
          title={t(`entry.kind.${kind}`)}
          detail={t(`entry.menuHint.${kind}`)}
          leading={<EntryPicture of={kind} />}
          onPress={() => {
            onClose();
            openNewEntry(kind, day);
          }}
        />
      ))}
    </Sheet>
  );
}
