import { Platform, type ViewStyle } from 'react-native';

export const Layout = {
  touchTarget: 44,
  barHeight: 52,
  /** On average: each is as wide as its caption. */
  barButtonWidth: 52,
  rowHeight: 55,
  radius: 10,
  gap: 8,
  padding: 16,
  /** Beside the plot and the waterfall, whose x axes must match. */
  chartGutter: 40,
  chartRightMargin: 10,
  markerLabelHeight: 48,
  /** Over the labels, where each marker's line turns towards its own. */
  markerLeaderHeight: 18,
  plotShare: 0.6,
};

export const FontSizes = { axis: 11, caption: 12, small: 13, body: 15, title: 18 };

export const Shadows = { card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.2)' } };

/** The bar and the chart have fixed room, so their text follows the system size only this far. */
export const COMPACT_FONT_SCALE = 1.15;

/** Controls and notices must leave room for what is beside them. Other text follows it all the way. */
export const CONTROL_FONT_SCALE = 1.3;

/** How colour layers fade when they are no longer live. */
export const STALE_OPACITY = 0.4;

/** Lets a browser paint or move a view without touching the rest of the page. */
export const OWN_LAYER = (Platform.OS === 'web' ? { willChange: 'transform' } : {}) as ViewStyle;
