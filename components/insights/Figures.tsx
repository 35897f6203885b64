import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { themedStyles } from '@/components/ui/theme';
import { corner, space } from '@/constants/tokens';
import { useTextScale } from '@/device/textSize';
import type { Figure } from '@/wording/rangeFigures';

/** Under this width, at the usual text size, figures go one under another. */
const TWO_COLUMNS_FROM = 270;

/** A card's figures. One that has a bar takes the whole width. */
export function Figures({ figures }: { figures: Figure[] }): ReactElement | null {
  const styles = useStyles();
  const stacked = useWindowDimensions().width / useTextScale() < TWO_COLUMNS_FROM;
  if (figures.length === 0) return null;
  const plain = stacked || figures[0].share !== undefined ? styles.whole : styles.half;
  return (
    <View testID="figures" style={styles.figures}>
      {figures.map(({ name, value, detail, share }) => (
        <View key={name} accessible style={share === undefined ? plain : styles.barred}>
          <AppText variant="small" tone={share === undefined ? 'muted' : 'text'}>
            {name}
          </AppText>
          <View style={styles.phrase}>
            <AppText strong>{value}</AppText>
            <AppText variant="small">{detail}</AppText>
          </View>
          {share !== undefined && (
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${share * 100}%` }]} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  half: { width: '50%', paddingRight: space.xs },
  phrase: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs,
  },
  whole: { width: '100%' },
  barred: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  track: { width: '100%', marginTop: 2, borderRadius: corner.pill, backgroundColor: palette.track },
  bar: { height: 6, minWidth: 6, borderRadius: corner.pill, backgroundColor: palette.accent },
}));
