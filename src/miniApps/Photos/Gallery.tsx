import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { lessRows } from '../../components/ChildShell/Stage';
import { MediaView } from '../../components/Media/MediaView';
import { VideoControls } from '../../components/Media/VideoControls';
import { ARROW_SIZE, PageArrows } from '../../components/Pager/PageArrows';
import { Pager } from '../../components/Pager/Pager';
import { ToyIconButton } from '../../components/ToyButton/ToyIconButton';
import { TOY_SIZE } from '../../constants/sizes';
import { useVideoPlayer } from '../../hooks/useVideoPlayer';
import type { Size } from '../../types/geometry';
import type { MediaItem } from '../../types/media';
import { cycle } from '../../utils/lists';

interface Props {
  stage: Size;
  items: MediaItem[];
  index: number;
  onTurn(index: number): void;
  onClose(): void;
}

/** The controls sit outside the pager, so a scrub can never turn the page. */
export function Gallery({ stage, items, index, onTurn, onClose }: Props) {
  const current = cycle(items, index);
  const player = useVideoPlayer(current);
  const pages = { count: items.length, index, onTurn };
  const abovePageArrows = lessRows(stage, ARROW_SIZE);

  return (
    <>
      <Pager
        {...pages}
        size={
          player ? lessRows(abovePageArrows, TOY_SIZE.main) : abovePageArrows
        }
      >
        {page => {
          const item = cycle(items, page);
          return (
            <MediaView
              key={item.id}
              item={item}
              passing={page !== index}
              player={player}
            />
          );
        }}
      </Pager>
      {player && <VideoControls key={current.id} player={player} />}
      <PageArrows name="gallery" {...pages}>
        <ToyIconButton
          testID="gallery-close"
          label="All pictures"
          icon={LayoutGrid}
          hue="orange"
          size={ARROW_SIZE}
          solid
          changesScreen
          onPress={onClose}
        />
      </PageArrows>
    </>
  );
}
