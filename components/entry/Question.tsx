import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/constants/tokens';

interface HeadingProps {
  text: string;
  hint?: string;
}

export function QuestionHeading({ text, hint }: HeadingProps): ReactElement {
  return (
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
  );
}

interface QuestionProps extends HeadingProps {
  role: 'radiogroup' | 'group';
  /** The answers. */
  children: ReactNode;
}

export function Question({ role, children, ...heading }: QuestionProps): ReactElement {
  return (
    <>
      <QuestionHeading {...heading} />
      <View role={role} aria-label={heading.text} style={styles.answers}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ answers: { gap: space.sm } });
