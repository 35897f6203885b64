import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { themedStyles } from '@/components/ui/theme';
import { useLargeText } from '@/components/ui/useLargeText';
import { bandColours, corner, space } from '@/constants/tokens';
import type { NamedReading } from '@/wording/describeInsight';
import { capitalise } from '@/wording/phrases';

function SmallPrint({ detail, caveat }: NamedReading): ReactElement | null {
  const lines = [capitalise(detail), caveat && `* ${caveat}`].filter(Boolean);
  if (lines.length === 0) return null;
  return (
    <AppText variant="small" tone="muted">
      {lines.join('\n')}
    </AppText>
  );
}

interface HeadlineProps {
  reading: NamedReading;
  picture?: ReactNode;
  testID: string;
}

/** A card's one large figure, with its phrase, and its denominators small beneath. */
export function Headline({ reading, picture, testID }: HeadlineProps): ReactElement {
  const styles = useStyles();
  const { name, figure, word, band } = reading;
  const colours = band && bandColours[band];
  return (
    <View accessible testID={testID} style={styles.headline}>
      <View style={styles.words}>
        <Row style={styles.lead}>
          <AppText variant="title" maxScale={1.6}>
            {figure}
          </AppText>
          <AppText
            strong
            style={[
              styles.word,
              colours && [styles.band, { backgroundColor: colours.fill, color: colours.ink }],
            ]}
          >
            {word}
          </AppText>
        </Row>
        <AppText>{name}</AppText>
        <SmallPrint {...reading} />
      </View>
      {picture}
    </View>
  );
}

/** The figures under a chart. No change is coloured as good or bad. */
export function Figures({ readings }: { readings: NamedReading[] }): ReactElement | null {
  const styles = useStyles();
  const stacked = useLargeText();
  if (readings.length === 0) return null;
  return (
    <View testID="figures" style={styles.figures}>
      {readings.map((reading) => (
        <View key={reading.name} accessible style={!stacked && styles.figure}>
          <AppText variant="small" tone="muted" strong style={!stacked && styles.name}>
            {reading.name}
          </AppText>
          <View style={!stacked && styles.words}>
            <AppText>
              <AppText strong>{reading.figure}</AppText> {reading.word}
            </AppText>
            <SmallPrint {...reading} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  lead: { rowGap: 0 },
  word: { flexShrink: 1 },
  band: {
    paddingHorizontal: space.snug,
    paddingVertical: 2,
    borderRadius: corner.md,
    overflow: 'hidden',
  },
  figures: {
    gap: space.sm,
    paddingTop: space.snug,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  name: { width: '36%' },
}));
