import Eraser from 'lucide-react-native/icons/eraser';
import Heart from 'lucide-react-native/icons/heart';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { lessRows } from '../../components/ChildShell/Stage';
import { Glimpse } from '../../components/Media/Glimpse';
import { ToyButton } from '../../components/ToyButton/ToyButton';
import { ToyIconButton } from '../../components/ToyButton/ToyIconButton';
import { HUE_NAMES, HUES, TOY, type HueName } from '../../constants/palette';
import { TOY_SIZE } from '../../constants/sizes';
import { useKeepPhoto } from '../../hooks/useKeepPhoto';
import { useSounds } from '../../hooks/useSounds';
import type { MiniAppProps } from '../../types/miniApp';
import { disc } from '../../utils/shapes';
import { Paper, type PaperHandle } from './Paper';

const { least: TOOL, gap: GAP } = TOY_SIZE;
const TOOLS = HUE_NAMES.length + 3;
const ROW_GAP = 4;
const MOUNT = 8;
const ERASER = { colour: TOY.paper, width: 44 };

export function Doodle({ stage }: MiniAppProps) {
  const sounds = useSounds(['tap', 'swish', 'chime']);
  const paper = useRef<PaperHandle>(null);
  const [tool, setTool] = useState<HueName | 'eraser'>('blue');
  /** There is something on the paper that has not been kept. */
  const [unkept, setUnkept] = useState(false);
  const { keep, glimpse } = useKeepPhoto('doodle');

  const columns = stage.width >= TOOLS * TOOL ? TOOLS : 4;
  const rows = Math.ceil(TOOLS / columns);
  const mount = lessRows(stage, rows * (TOOL + ROW_GAP) - ROW_GAP);
  const size = {
    width: mount.width - 2 * MOUNT,
    height: mount.height - 2 * MOUNT,
  };
  const columnGap = Math.min(
    3 * GAP,
    Math.floor((stage.width - columns * TOOL) / (columns - 1)),
  );

  const choice = (name: typeof tool) => ({
    testID: `tool-${name}`,
    label: name,
    instant: true,
    onPress() {
      sounds.play('tap');
      setTool(name);
    },
  });

  function clear() {
    sounds.play('swish');
    paper.current?.clear();
    setUnkept(false);
  }

  function keepDrawing() {
    const drawing = paper.current;
    if (drawing && unkept) {
      keep(
        async () => ({ type: 'photo', base64: drawing.toBase64() }),
        () => {
          sounds.play('chime');
          setUnkept(false);
        },
      );
    }
  }

  return (
    <>
      <View style={[styles.mount, mount]}>
        <Paper
          key={`${size.width} ${size.height}`}
          ref={paper}
          size={size}
          brush={
            tool === 'eraser' ? ERASER : { colour: HUES[tool].full, width: 14 }
          }
          onMark={() => setUnkept(true)}
        />
        {glimpse && <Glimpse addition={glimpse} over={mount} />}
      </View>
      <View
        style={[
          styles.tools,
          { columnGap, width: columns * (TOOL + columnGap) - columnGap },
        ]}
      >
        {HUE_NAMES.map(hue => (
          <ToyButton
            key={hue}
            {...choice(hue)}
            style={[styles.pot, tool === hue && styles.chosen]}
          >
            <View style={disc(TOOL - 14, HUES[hue].full)} />
          </ToyButton>
        ))}
        <ToyIconButton
          {...choice('eraser')}
          icon={Eraser}
          size={TOOL}
          style={tool === 'eraser' && styles.chosen}
        />
        <ToyIconButton
          testID="doodle-clear"
          label="Clear the paper"
          icon={BrushCleaning}
          hue="blue"
          size={TOOL}
          onPress={clear}
        />
        <ToyIconButton
          testID="doodle-keep"
          label="Keep the drawing"
          icon={Heart}
          hue="pink"
          size={TOOL}
          solid
          style={!unkept && styles.nothingToKeep}
          onPress={keepDrawing}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  mount: {
    padding: MOUNT - 3,
    borderWidth: 3,
    borderRadius: 20,
    borderColor: TOY.well,
    backgroundColor: TOY.paper,
  },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: ROW_GAP,
  },
  pot: disc(TOOL, TOY.paper),
  chosen: { borderWidth: 4, borderColor: TOY.ink },
  nothingToKeep: { opacity: 0.4 },
});
