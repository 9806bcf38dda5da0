import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';

import type { PagerProps } from '@/lib/services/pager';

const strip: CSSProperties = {
  display: 'flex',
  flex: 1,
  minHeight: 0,
  overflowX: 'auto',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
};
const sheet: CSSProperties = {
  display: 'flex',
  flex: '0 0 100%',
  minWidth: 0,
  scrollSnapAlign: 'start',
};

export function Pager({ page, onPageChange, children }: PagerProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ left: page * scroller.current.clientWidth });
  }, [page]);
  return (
    <div
      ref={scroller}
      tabIndex={0}
      style={strip}
      onScrollEnd={({ currentTarget }) =>
        onPageChange(Math.round(currentTarget.scrollLeft / currentTarget.clientWidth))
      }
    >
      {children.map((child, index) => (
        <div key={child.key} style={sheet} aria-hidden={index !== page}>
          {child}
        </div>
      ))}
    </div>
  );
}
