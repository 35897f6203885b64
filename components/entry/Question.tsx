import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/ui/Copy';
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
        <Copy role="heading" aria-level={2} variant="subheading">
          {text}
        </Copy>
        {hint !== undefined && (
          <Copy variant="small" tone="muted">
            {hint}
          </Copy>
        )}
      </View>
      <View role={role} aria-label={text} style={styles.answers}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ answers: { gap: space.sm } });
