import { colors, radii, spacing } from '../src/presentation/theme';

const BANNER_ID = 'push-banner';
const DISPLAY_DURATION_MS = 6_000;

export function removePushBanner(): void {
  document.getElementById(BANNER_ID)?.remove();
}

/** Draws a notification above the preview as a phone would, replacing the previous one. */
export function showPushBanner(
  content: { title: string; body: string },
  onTap: () => void,
): void {
  const title = document.createElement('strong');
  title.textContent = content.title;

  const banner = document.createElement('button');
  banner.id = BANNER_ID;
  banner.ariaLabel = `Push notification: ${content.title}`;
  banner.append(title, document.createElement('br'), content.body);
  Object.assign(banner.style, {
    position: 'fixed',
    inset: `${spacing.sm}px 0 auto`,
    width: 'min(374px, 96vw)',
    margin: 'auto',
    padding: `${spacing.md}px ${spacing.lg}px`,
    border: 'none',
    borderRadius: `${radii.sheet}px`,
    background: colors.controlBorder,
    color: colors.text,
    font: '15px/21px system-ui',
    textAlign: 'left',
    whiteSpace: 'nowrap',
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    cursor: 'pointer',
  });
  banner.onclick = () => {
    banner.remove();
    onTap();
  };

  removePushBanner();
  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}
