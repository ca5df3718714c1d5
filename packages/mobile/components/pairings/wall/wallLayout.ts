export interface WallLayout {
  columnCount: number;
  fontSize: number;
  rowHeight: number;
  linesPerName: number;
}

const FONT_SIZE = { min: 16, max: 56 };
const MAX_COLUMN_COUNT = 4;
/** The size of one court's row, in multiples of the font size. */
const ROW_SIZE_EM = { width: 17, height: 3.6, maxHeight: 5.5 };

/** The column count that gives the largest font size at which `courtCount` rows fit the area. */
export function calculateWallLayout(width: number, height: number, courtCount: number): WallLayout {
  let best = { columnCount: 1, fontSize: -Infinity };
  for (let columnCount = 1; columnCount <= MAX_COLUMN_COUNT; columnCount++) {
    const sizeByWidth = width / columnCount / ROW_SIZE_EM.width;
    if (columnCount > 1 && sizeByWidth < FONT_SIZE.min) break;
    const sizeByHeight = height / Math.ceil(courtCount / columnCount) / ROW_SIZE_EM.height;
    const fontSize = Math.min(sizeByWidth, sizeByHeight, FONT_SIZE.max);
    if (fontSize > best.fontSize) best = { columnCount, fontSize };
  }
  const { columnCount } = best;
  const fontSize = Math.max(FONT_SIZE.min, Math.floor(best.fontSize));
  const rowCount = Math.ceil(courtCount / columnCount);
  const maxRowHeight = fontSize * ROW_SIZE_EM.maxHeight;
  const rowHeight = Math.min(height / rowCount, maxRowHeight);
  return { columnCount, fontSize, rowHeight, linesPerName: rowHeight === maxRowHeight ? 2 : 1 };
}
