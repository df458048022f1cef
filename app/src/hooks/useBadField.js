import minBy from 'lodash/minBy';
import { use, useLayoutEffect, useRef } from 'react';
import { OnTopContext, ScrollContext } from '../providers/contexts';

const badFields = new Set();

/** The ref for a field's frame. While the field is bad, `revealFirstBadField` can find it. */
export function useBadField(isBad) {
  const frame = useRef();
  const scrolling = use(ScrollContext);
  const isOnTop = use(OnTopContext);
  useLayoutEffect(() => {
    if (!isBad || !isOnTop) return undefined;
    const field = { view: frame.current, scrolling };
    badFields.add(field);
    return () => badFields.delete(field);
  }, [isBad, isOnTop, scrolling]);
  return frame;
}

export const isAnyFieldBad = () => badFields.size > 0;

export async function revealFirstBadField() {
  const places = await Promise.all(
    [...badFields]
      .filter(({ scrolling }) => scrolling)
      .map(async ({ view, scrolling }) => ({ scrolling, top: await scrolling.topOf(view) })),
  );
  const first = minBy(places, 'top');
  first?.scrolling.scrollTo(first.top);
}
