import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/constants/tokens';

interface QuestionProps {
  text: string;
  hint?: string;
  role: 'radiogroup' | 'group';
  /** The answers. */
  children: ReactNode;
}

export function Question({ text, hint, role, children }: QuestionProps): ReactElement {
  return (
    <>
      <View>
        <AppText role="heading" aria-level={2} variant="subheading">
          {text}
        </AppText>
        {hint !== undefined && (
          <AppText variant="small" tone="muted">
            {hint}
          </AppText>
        )}
      </View>
      <View role={role} aria-label={text} style={styles.answers}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ answers: { gap: space.sm } });
