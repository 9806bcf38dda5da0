import type { Ports } from '../addresses';

/** In a wide window, puts the dev page (test login, caught mail) beside the phone-sized app. */
export function showDevPageBeside(ports: Ports): void {
  if (!matchMedia('(min-width: 1100px)').matches) return;
  const panel = document.createElement('iframe');
  panel.id = 'dev-page';
  panel.title = 'Dev page';
  panel.src = `http://localhost:${ports.devPage}`;
  document.body.append(panel);
}
