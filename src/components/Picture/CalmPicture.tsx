import { StyleSheet, Text, View } from 'react-native';
import { HUES, TOY } from '../../constants/palette';
import { TYPE } from '../../constants/typography';
import { CENTRED, disc } from '../../utils/shapes';
import { Mascot, Picture, type Mood, type PictureName } from './Picture';

interface Props {
  picture: PictureName;
  label: string;
  mood?: Mood;
  /** For the parent who is shown the screen. */
  note?: string;
  testID: string;
}

/** What a child sees where there is nothing to show: never a warning. */
export function CalmPicture({
  picture,
  label,
  mood = 'dozing',
  note,
  testID,
}: Props) {
  return (
    <View testID={testID} style={styles.scene}>
      <View accessible role="img" aria-label={label} style={styles.halo}>
        <Picture name={picture} size={116} />
        <View style={styles.mascot}>
          <Mascot mood={mood} height={84} />
        </View>
      </View>
      {note && (
        <Text maxFontSizeMultiplier={1.5} style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

export function FullPicture() {
  return (
    <CalmPicture
      testID="library-full"
      picture="fullBox"
      label="The picture box is full"
    />
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, ...CENTRED, gap: 24 },
  halo: { ...disc(184, HUES.blue.pastel), ...CENTRED },
  mascot: { position: 'absolute', right: -28, bottom: -4 },
  note: { ...TYPE.body, color: TOY.ink, textAlign: 'center', maxWidth: 280 },
});
