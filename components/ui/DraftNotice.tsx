import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '@/store/hooks';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Row';
import type { Draft } from './useDraft';

/** Says that a field holds a draft from before the app was closed, and offers to drop it. */
export function DraftNotice({ draft }: { draft: Draft }): ReactElement | null {
  const { t } = useWording();
  if (!draft.restored) return null;
  return (
    <Row testID="draft-notice">
      <AppText variant="small" tone="muted" style={styles.words}>
        {t('entry.draft.restored')}
      </AppText>
      <Button
        testID="discard-draft"
        look="plain"
        label={t('entry.draft.discard')}
        onPress={draft.discard}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexBasis: 140 } });
