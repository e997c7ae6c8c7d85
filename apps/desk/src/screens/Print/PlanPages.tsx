import {
  FEATURE_STYLES,
  LIGHT_THEME,
  MAP_STRINGS,
} from '@boothwalk/shared/constants';
import {
  buildMapScene,
  FEATURE_KIND_LABELS,
  getDetailScale,
  layOutMap,
  type ContentIndex,
} from '@boothwalk/shared/domain';
import {
  AppThemeContext,
  Compass,
  FestivalPlan,
} from '@boothwalk/shared/festivalPlan';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import type { ReactElement } from 'react';

/** In CSS pixels. It fits both Letter and A4, under a title and above a key. */
const PAGE = { width: 700, height: 830 };
const PAGE_PADDING = 24;

interface PlanPagesProps {
  index: ContentIndex;
  title: string;
}

/** The plan, on as many pages as its booth numbers need to be legible. */
export function PlanPages({ index, title }: PlanPagesProps): ReactElement {
  const scene = buildMapScene(index, true);
  const { extent } = scene;
  const usableHeight = PAGE.height - 2 * PAGE_PADDING;
  const widthScale = (PAGE.width - 2 * PAGE_PADDING) / extent.width;
  const pageCount = Math.ceil(
    (extent.height *
      Math.min(widthScale, getDetailScale(scene, 'boothNumbers'))) /
      usableHeight,
  );
  const scale = Math.min(
    widthScale,
    (pageCount * usableHeight) / extent.height,
  );
  const layout = layOutMap(scene, scale, MAP_STRINGS.edges);
  const symbols = [
    ...new Set(scene.markers.map(marker => marker.symbol)),
  ].filter(symbol => symbol !== 'booth');

  const pages = Array.from({ length: pageCount }, (_value, pageIndex) => {
    const centerY =
      extent.y + extent.height * ((pageIndex + 0.5) / pageCount - 0.5);
    return (
      <section key={pageIndex} className="paper">
        <header className="spread">
          <h2>
            {title} · Plan
            {pageCount > 1 && `, part ${pageIndex + 1} of ${pageCount}`}
          </h2>
          <Compass northDegrees={scene.northDegrees} />
        </header>
        <div className="paper-plan" role="img" aria-label="The festival’s plan">
          <FestivalPlan
            scene={scene}
            layout={layout}
            offsetX={PAGE.width / 2 - extent.x * scale}
            offsetY={PAGE.height / 2 - centerY * scale}
            {...PAGE}
          />
        </div>
        <p className="paper-key">
          {symbols.map(symbol => (
            <span key={symbol}>
              <FontAwesomeIcon
                icon={FEATURE_STYLES[symbol].icon}
                color={LIGHT_THEME.tints[FEATURE_STYLES[symbol].tint].fill}
              />{' '}
              {symbol === 'game'
                ? MAP_STRINGS.game
                : FEATURE_KIND_LABELS[symbol]}
            </span>
          ))}
        </p>
      </section>
    );
  });
  return <AppThemeContext value={LIGHT_THEME}>{pages}</AppThemeContext>;
}
