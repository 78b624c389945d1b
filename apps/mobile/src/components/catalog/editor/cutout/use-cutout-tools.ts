import type { GarmentCorrections, ImageSpot, Tracing } from '@ar-clothing/contract';
import { useRef, useState } from 'react';
import {
  brushStroke,
  cropHandles,
  hasRoomForEdit,
  isOnImage,
  ontoImage,
  pointHandles,
  withEdit,
  withFrame,
} from '@/utils/listing/corrections';
import {
  AT_REST,
  type Extent,
  type Gaze,
  gazeMoved,
  type StagePoint,
  viewportOf,
  WHOLE_IMAGE,
} from '@/utils/listing/viewport';
import { gap, type Pinch, type TouchHandlers } from './use-stage-touches';

export type StageTool = 'erase' | 'keep' | 'points' | 'crop';
export type Nib = 'part' | 'brush' | 'wide';

/** All in points of the screen, so that zooming in makes them finer. */
export const NIB_RADIUS: Record<Nib, number> = { part: 8, brush: 9, wide: 24 };
const REACH = 24;
const NUDGE = { handle: 4, cursor: 12 };

type Options = {
  tool: StageTool;
  stage: Extent;
  tracing: Tracing;
  corrections: GarmentCorrections;
  onCorrect: (corrections: GarmentCorrections) => void;
};

/** What touches and buttons do to a cut-out. Whatever a drag or a pinch does, taps do too. */
export function useCutoutTools({ tool, stage, tracing, corrections, onCorrect }: Options) {
  const [gaze, setGaze] = useState<Gaze>(AT_REST);
  const [nib, setNib] = useState<Nib>('part');
  const [picked, setPicked] = useState({ tool, index: 0 });
  const [cursor, setCursor] = useState<ImageSpot>(AT_REST.centre);
  /** As they would be if the finger lifted now. */
  const [dragged, setDragged] = useState<GarmentCorrections>();
  const isPanning = useRef(false);

  const region = (tool !== 'crop' && corrections.crop) || WHOLE_IMAGE;
  const framing = { image: tracing, stage, region, turn: corrections.turn ?? 0 };
  const viewport = viewportOf(framing, gaze);
  const { toImage, toStage, scale } = viewport;

  const paints = tool === 'erase' || tool === 'keep';
  const handlesOf = (made: GarmentCorrections) =>
    paints ? [] : tool === 'crop' ? cropHandles(made) : pointHandles(made, tracing.points);
  const handles = handlesOf(corrections);
  const index = picked.tool === tool && picked.index < handles.length ? picked.index : 0;
  const handle = handles.at(index);
  const pick = (next: number) => setPicked({ tool, index: next });

  function handleNear(point: StagePoint) {
    const gaps = handles.map(({ at }) => gap(toStage(at), point));
    return gaps.indexOf(Math.min(REACH, ...gaps));
  }

  function painted(path: ImageSpot[]) {
    if (!hasRoomForEdit(corrections) || !path.some(isOnImage)) return undefined;
    const keep = tool === 'keep';
    const radius = NIB_RADIUS[nib] / scale / Math.max(tracing.width, tracing.height);
    return withEdit(
      corrections,
      nib === 'part' && path.length === 1
        ? { tool: 'tap', keep, at: ontoImage(path[0]) }
        : brushStroke(keep, radius, path),
    );
  }

  /** A handle keeps its distance from the finger, which would otherwise hide it. */
  function afterDrag(path: StagePoint[]) {
    if (paints) return painted(path.map(toImage));
    const held = handles[handleNear(path[0])];
    const [from, to] = [path[0], path[path.length - 1]];
    if (!held)
      return tool === 'crop' ? withFrame(corrections, toImage(from), toImage(to)) : undefined;
    const { x, y } = toStage(held.at);
    return held.movedTo(toImage({ x: x + to.x - from.x, y: y + to.y - from.y }));
  }

  const apply = (next: GarmentCorrections | undefined) => next && onCorrect(next);
  const lookAt = (centre: ImageSpot, factor = 1) =>
    setGaze({ zoom: viewport.zoom * factor, centre });

  const pinch = (move: Pinch) => setGaze((before) => gazeMoved(framing, before, move));

  const touches: TouchHandlers = {
    onTap(point) {
      const spot = toImage(point);
      if (paints) {
        setCursor(ontoImage(spot));
        apply(painted([spot]));
      } else if (handleNear(point) >= 0) pick(handleNear(point));
      else apply(handle?.movedTo(spot));
    },
    onDrag(path) {
      const [from, to] = path.slice(-2);
      if (path.length === 2) {
        const near = handleNear(from);
        if (near >= 0) pick(near);
        isPanning.current = tool === 'points' && near < 0;
      }
      if (isPanning.current) pinch({ from, to, factor: 1 });
      else setDragged(afterDrag(path));
    },
    onDrop(path) {
      setDragged(undefined);
      if (path && !isPanning.current) apply(afterDrag(path));
    },
    onPinch: pinch,
  };

  return {
    viewport,
    touches,
    paints,
    nib,
    setNib,
    cursor,
    shown: dragged ?? corrections,
    handles: handlesOf(dragged ?? corrections),
    index,
    pickNext(step: 1 | -1) {
      const next = (index + step + handles.length) % handles.length;
      pick(next);
      lookAt(handles[next].at);
    },
    zoomBy: (factor: number) => lookAt(handle?.at ?? cursor, factor),
    /** Moves the picked handle, or the cursor, and the view follows. */
    nudge(right: number, down: number) {
      const step = handle ? NUDGE.handle : NUDGE.cursor;
      const { x, y } = toStage(handle?.at ?? cursor);
      const spot = ontoImage(toImage({ x: x + right * step, y: y + down * step }));
      if (handle) onCorrect(handle.movedTo(spot));
      else setCursor(spot);
      lookAt(spot);
    },
    paintAtCursor: () => apply(painted([cursor])),
  };
}

export type CutoutTools = ReturnType<typeof useCutoutTools>;
