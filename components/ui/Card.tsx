import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { Eyebrow } from './AppText';
import { Gradient } from './Gradient';
import { themedStyles, usePalette } from './theme';

interface CardProps extends ViewProps {
  title?: string;
}

export function Card({ title, style, children, ...view }: CardProps): ReactElement {
  const styles = useStyles();
  const { cardTop, cardBottom } = usePalette();
  return (
    <View style={[styles.card, style]} {...view}>
      <Gradient top={cardTop} bottom={cardBottom} style={styles.gradient} />
      {title !== undefined && <Eyebrow>{title}</Eyebrow>}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    padding: space.md,
    gap: space.sm,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
    boxShadow: palette.shadow,
  },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: corner.lg - 1, pointerEvents: 'none' },
}));
