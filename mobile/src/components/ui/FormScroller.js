import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { space } from '../../theme';

const Reveal = createContext(null);

/** A ScrollView that goes to the first of the fields that one submit marks as wrong. */
export function FormScroller({ children, ...rest }) {
  const scroller = useRef(null);
  const isRevealing = useRef(false);
  const reveal = useCallback((field) => {
    if (isRevealing.current || !scroller.current) return;
    isRevealing.current = true;
    requestAnimationFrame(() => (isRevealing.current = false));
    field.measureLayout(scroller.current.getInnerViewRef(), (_x, y) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - space.xl) }),
    );
  }, []);
  return (
    <ScrollView ref={scroller} {...rest}>
      <Reveal value={reveal}>{children}</Reveal>
    </ScrollView>
  );
}

/** Gives the ref for a field's view. */
export function useRevealWhen(isWrong) {
  const field = useRef(null);
  const reveal = useContext(Reveal);
  useEffect(() => {
    if (isWrong) reveal?.(field.current);
  }, [isWrong, reveal]);
  return field;
}
