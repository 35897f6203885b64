import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { SubScreen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { TOAST_SPACE } from '@/components/ui/Toasts';
import { COLUMN_WIDTH, space } from '@/constants/tokens';
import { useChangeAnnouncement } from '@/device/announce';
import { useWording } from '@/store/hooks';
import { useNotesInfiniteQuery } from '@/store/notes';
import type { Note } from '@/types/records';
import { NoteRow } from './NoteRow';

const renderNote: ListRenderItem<Note> = ({ item }) => <NoteRow testID="note-row" note={item} />;

/** The last list stays while a search is read, so that the screen does not blink at each letter. */
const NoteList = memo(function NoteList({ search }: { search: string }): ReactElement {
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  const query = useNotesInfiniteQuery(search);
  const { data, currentData, hasNextPage, isFetching, isError } = query;
  const notes = useMemo(() => data?.pages.flatMap((page) => page.notes), [data]);
  const first = search === '' ? undefined : currentData?.pages[0];
  const count = first?.notes.length;
  const found = first
    ? t(`insights.notes.${first.hasMore ? 'foundMore' : 'found'}`, { count })
    : '';
  useChangeAnnouncement(found);
  return (
    <>
      <AppText
        testID="notes-found"
        role="status"
        variant="small"
        tone="muted"
        style={[styles.column, styles.found]}
      >
        {found || (search === '' || isError ? ' ' : t('insights.notes.searching'))}
      </AppText>
      <FlatList
        // A new search starts at the top.
        key={data?.pages[0].search}
        testID="note-list"
        data={notes}
        renderItem={renderNote}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => hasNextPage && !isFetching && !isError && query.fetchNextPage()}
        contentContainerStyle={[styles.column, { paddingBottom: bottom + TOAST_SPACE }]}
        ListFooterComponent={
          isError || !currentData || query.isFetchingNextPage ? (
            <LoadingOrRetry query={query} />
          ) : notes?.length === 0 ? (
            <AppText testID="no-notes" tone="muted" style={styles.found}>
              {t(search === '' ? 'insights.notes.none' : 'insights.notes.noMatch')}
            </AppText>
          ) : null
        }
      />
    </>
  );
});

/** Every note, newest first, under a search box. */
export function NotesScreen(): ReactElement {
  const { t } = useWording();
  const [typed, setTyped] = useState('');
  return (
    <SubScreen title={t('insights.notes.all')} scrollsItself>
      <View style={[styles.column, styles.search]}>
        <TextField
          testID="notes-search"
          label={t('insights.notes.search')}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
      </View>
      <NoteList search={useDeferredValue(typed.trim())} />
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.md,
  },
  search: { paddingTop: space.snug },
  found: { paddingTop: space.xs },
});
