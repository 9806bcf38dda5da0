import type { CSSProperties, ReactElement } from 'react';
import { createRoot, type Root } from 'react-dom/client';

import { colors } from '@/constants/theme';
import { APP_SCHEME } from '@/constants/widgets';
import type { WidgetSnapshot } from '@/domain/widget-snapshot';
import type { Widgets } from '@/lib/services/widgets';

const homeScreen: CSSProperties = {
  position: 'fixed',
  inset: 0,
  zIndex: 10_000,
  display: 'grid',
  gridTemplateColumns: '164px 164px',
  gap: 20,
  placeContent: 'center',
  background: 'linear-gradient(#3a4460, #10131c)',
  font: '13px/1.3 Roboto, system-ui, sans-serif',
};
const tile: CSSProperties = {
  boxSizing: 'border-box',
  height: 164,
  padding: 16,
  overflow: 'hidden',
  borderRadius: 28,
  background: colors.card,
  color: colors.muted,
  textDecoration: 'none',
  whiteSpace: 'pre-line',
};

function HomeScreen({ snapshot }: { snapshot: WidgetSnapshot }): ReactElement {
  return (
    <nav aria-label="Widgets" style={homeScreen}>
      {Object.values(snapshot).map(({ title, status, details, link }) => (
        <a key={title} href={link.replace(`${APP_SCHEME}:/`, '')} style={tile}>
          <div
            style={{
              color: colors.gold,
              fontSize: 11,
              fontWeight: 600,
              textTransform: 'uppercase',
            }}
          >
            {title}
          </div>
          <div style={{ margin: '4px 0', color: colors.text, fontSize: 17, fontWeight: 700 }}>
            {status}
          </div>
          {details}
        </a>
      ))}
    </nav>
  );
}

const isPreview = new URLSearchParams(location.search).has('widgets');
let root: Root | undefined;

/** With `?widgets` in the address, draws the live snapshot as a home screen over the app. */
export const widgets: Widgets = {
  onRequest: () => undefined,
  show(snapshot) {
    if (isPreview) root ??= createRoot(document.body.appendChild(document.createElement('div')));
    root?.render(<HomeScreen snapshot={snapshot} />);
    return Promise.resolve();
  },
};
