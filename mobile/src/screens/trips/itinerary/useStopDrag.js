import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { gapAt } from './rows';

const TICK_MS = 32;
const EDGE = 72;
const MAX_SCROLL_STEP = 24;

// A view that unmounts never calls back with its measurements, so the wait has a time limit.
const measure = (view) =>
  new Promise((resolve) => {
    view.measureInWindow((_x, top, _width, height) => resolve({ top, height }));
    setTimeout(resolve, 200);
  });

/**
 * Rows do not move during a drag: a card follows the finger and a line marks the gap. So the list can stay
 * virtualised, and a poll that lands mid-drag breaks nothing. Only mounted rows are measured.
 */
function createDrag() {
  const heldId = createStore(() => null);
  const mounted = new Map();
  const parts = {};
  let scrollY = 0;
  let contentHeight = 0;
  let active = null;
  let last = null;

  async function measureGap(y) {
    const shown = parts.list?.props.data.filter((row) => mounted.has(row.key)) ?? [];
    const rows = await Promise.all(shown.map(async (row) => ({ row, ...(await measure(mounted.get(row.key))) })));
    const measured = rows.filter(({ height }) => height > 0);
    return measured.length > 0 ? gapAt(measured, y) : null;
  }

  /** If the finger has not moved, the last measurement is reused, so the stop lands on the line that is shown. */
  async function findGap(y) {
    const view = { y, scrollY, contentHeight, rows: parts.list?.props.data };
    if (!shallow(last?.view, view)) last = { view, gap: measureGap(y) };
    return last.gap;
  }

  function scrollNearEdge({ y, frame, startY }) {
    const past = Math.min(0, y - frame.top - EDGE) + Math.max(0, y - (frame.top + frame.height - EDGE));
    // A drag that starts near an edge scrolls only once it heads that way.
    if (past * (y - startY) <= 0) return;
    const step = Math.max(-1, Math.min(1, past / EDGE)) * MAX_SCROLL_STEP;
    parts.list?.scrollToOffset({ offset: Math.max(0, scrollY + step), animated: false });
  }

  async function follow(drag) {
    drag.frame = await measure(parts.frame);
    while (active === drag && drag.frame) {
      parts.card?.moveTo(drag.y - drag.frame.top);
      const gap = await findGap(drag.y);
      if (gap) parts.line?.moveTo(gap.lineY - drag.frame.top);
      scrollNearEdge(drag);
      await new Promise((resolve) => setTimeout(resolve, TICK_MS));
    }
  }

  function cancel() {
    active = null;
    heldId.setState(null, true);
  }

  return {
    heldId,
    cancel,
    attachFrame: (view) => void (parts.frame = view),
    attachCard: (card) => void (parts.card = card),
    attachLine: (line) => void (parts.line = line),
    attachList: (list) => void (parts.list = list),
    attachRow: (key, view) => void (view ? mounted.set(key, view) : mounted.delete(key)),
    scrollToIndex: (options) => options.index < parts.list?.props.data.length && parts.list.scrollToIndex(options),
    indexOfRow: (key) => parts.list?.props.data.findIndex((row) => row.key === key) ?? -1,
    scrollToOffset: (options) => parts.list?.scrollToOffset(options),
    onScroll: (event) => void (scrollY = event.nativeEvent.contentOffset.y),
    onContentSizeChange: (_width, height) => void (contentHeight = height),
    start(stopId, y) {
      last = null;
      active = { y, startY: y };
      heldId.setState(stopId, true);
      follow(active);
    },
    move(y) {
      if (!active) return;
      active.y = y;
      if (active.frame) parts.card?.moveTo(y - active.frame.top);
    },
    drop: findGap,
  };
}

export function useStopDrag() {
  const [drag] = useState(createDrag);
  useEffect(() => drag.cancel, [drag]);
  return drag;
}
