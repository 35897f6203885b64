import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';
import { useLargeText } from './useLargeText';

interface LinkRowProps extends Pick<TapProps, 'testID' | 'onPress'> {
  title: string;
  detail?: string;
  leading?: ReactNode;
}

/** A row that leads somewhere else. */
export function LinkRow({ title, detail, leading, ...tap }: LinkRowProps): ReactElement {
  const roomy = !useLargeText();
  return (
    <Tap label={detail ? `${title}. ${detail}` : title} style={styles.row} {...tap}>
      {leading}
      <View style={styles.words}>
        {/* Any larger, "Complications" would not fit beside its picture on a narrow screen. */}
        <AppText strong maxScale={leading ? 1.7 : undefined}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {roomy && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.snug, paddingVertical: space.xs },
  words: { flex: 1 },
});
