import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { Eyebrow } from './AppText';
import { themedStyles } from './theme';

interface CardProps extends ViewProps {
  title?: string;
}

export function Card({ title, style, children, ...view }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...view}>
      {title !== undefined && <Eyebrow>{title}</Eyebrow>}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => {
  const gradient = `linear-gradient(${palette.cardTop}, ${palette.cardBottom})`;
  return {
    card: {
      padding: space.md,
      gap: space.sm,
      borderRadius: corner.lg,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.surface,
      // One style under its phone name and its browser name. It needs no view of its own.
      experimental_backgroundImage: gradient,
      backgroundImage: gradient,
      boxShadow: palette.shadow,
    },
  };
});
