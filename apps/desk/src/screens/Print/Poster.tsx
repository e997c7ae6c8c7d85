import { createQrCode } from '@boothwalk/shared/domain';
import type { ReactElement } from 'react';

interface PosterProps {
  title: string;
  guideUrl: string;
}

export function Poster({ title, guideUrl }: PosterProps): ReactElement {
  const qrCode = createQrCode(guideUrl);
  return (
    <section className="paper poster">
      <img src="/icon.svg" alt="" />
      <h2>{title}</h2>
      <p className="poster-lead">
        Scan for every menu, the map, the schedule and the rides
      </p>
      {qrCode && (
        <svg
          role="img"
          aria-label={`QR code for ${guideUrl}`}
          viewBox={`0 0 ${qrCode.size} ${qrCode.size}`}
          shapeRendering="crispEdges"
        >
          <path d={qrCode.path} />
        </svg>
      )}
      <p className="poster-lead">{new URL(guideUrl).host}</p>
      <p>
        Free. No account, no tracking, nothing to install. Once it has opened,
        it works with no signal.
      </p>
    </section>
  );
}
