import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '@/constants/tokens';
import { useWording } from '@/store/hooks';
import { explainFailure } from '@/utils/refusal';
import { Button } from './Button';
import { Problem } from './Problem';
import { usePalette } from './theme';

/** Stands in for a query's result while it loads, or offers a retry when it has failed. */
export function LoadingOrRetry({
  query,
}: {
  query: { isError: boolean; error?: unknown; refetch(): unknown };
}): ReactElement {
  const { t } = useWording();
  const { accent } = usePalette();
  if (!query.isError) {
    return (
      <ActivityIndicator aria-label={t('common.loading')} color={accent} style={styles.spinner} />
    );
  }
  return (
    <>
      <Problem message={`${t('common.readFailed')} ${explainFailure(query.error, t)}`} />
      <Button look="secondary" label={t('common.retry')} onPress={() => query.refetch()} />
    </>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
