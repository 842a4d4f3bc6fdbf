import clamp from 'lodash/clamp';
import { RADII, TOUCH_TARGET_PX } from '../../constants/tokens';
import { countWrappedLines, estimateTextWidth, fitFontSize } from './textMetrics';

export const LINE_HEIGHT = 1.25;
export const UNIT_SCALE = 0.48;

const MIN_FONT_SIZE = 8;
const MIN_FITTED_FONT_SIZE = 11;
const MIN_LABELED_WIDTH = 76;
const MIN_ICON_SIZE = 16;
const MIN_DIAL_TILE_SIZE = 190;
const MAX_LABEL_LINE_COUNT = 3;
const ICON_GAP = 3;

/** Returns the sizes that depend on a tile's frame and span. Text is sized mostly by the cell, to match its neighbors. */
export function getTileBox(width, height, fontScale, { w = 1, h = 1 } = {}) {
    const shortSide = Math.min(width, height);
    const span = Math.min(w, h);
    const baseSize = shortSide / span ** 0.75;
    const padding = Math.round(clamp(baseSize * 0.095, 6, 24));
    return {
        width,
        height,
        shortSide,
        span,
        padding,
        radius: Math.min(RADII.card, shortSide * 0.22),
        // The border takes one pixel on each side.
        innerWidth: width - 2 * (padding + 1),
        innerHeight: height - 2 * (padding + 1),
        fontSize: Math.max(MIN_FONT_SIZE, clamp(4.5 + baseSize * 0.08, 12, 30) * fontScale),
        badgeSize: Math.round(clamp(baseSize * 0.13, 10, 28)),
    };
}

function estimateReadingWidth({ value, unit }) {
    return estimateTextWidth(value) + estimateTextWidth(` ${unit}`) * UNIT_SCALE;
}

function fitState({ reading, text, stateText }, width, labelSize) {
    if (reading) {
        return { stateSize: Math.min(labelSize * 2.15, width / estimateReadingWidth(reading)) };
    }
    const preferredSize = labelSize * 0.9;
    const hasRoomForDetail =
        fitFontSize(stateText, width, preferredSize) >=
        Math.min(preferredSize, Math.max(MIN_FITTED_FONT_SIZE, preferredSize * 0.7));
    const visibleState = hasRoomForDetail ? stateText : text;
    return { visibleState, stateSize: fitFontSize(visibleState, width, preferredSize) };
}

function measureText(description, width, fontSize) {
    const labelSize = description.reading ? fontSize * 0.92 : fontSize;
    const labelLineCount = countWrappedLines(description.label, width, labelSize);
    return { labelSize, labelLineCount, ...fitState(description, width, fontSize) };
}

function getTextHeight({ labelSize, labelLineCount, stateSize }) {
    return (labelSize * labelLineCount + stateSize) * LINE_HEIGHT;
}

/** Shrinks the text until it fits `preferredHeight`. At the smallest size it may take `maxHeight`. */
function fitText(description, { width, preferredHeight, maxHeight, fontSize }) {
    const minFontSize = Math.min(fontSize, MIN_FITTED_FONT_SIZE);
    for (let size = fontSize; size > minFontSize; size *= 0.94) {
        const text = measureText(description, width, size);
        if (text.labelLineCount <= MAX_LABEL_LINE_COUNT && getTextHeight(text) <= preferredHeight)
            return text;
    }
    const text = measureText(description, width, minFontSize);
    const availableLineCount = Math.floor((maxHeight / LINE_HEIGHT - text.stateSize) / text.labelSize);
    return {
        ...text,
        labelLineCount: Math.min(text.labelLineCount, availableLineCount, MAX_LABEL_LINE_COUNT),
    };
}

function getCompactLayout(description, box) {
    const size = Math.min(box.innerWidth, box.innerHeight);
    return description.reading
        ? {
              arrangement: 'compact',
              iconSize: 0,
              ...fitState(description, box.innerWidth, Math.min(box.fontSize, size / 3)),
          }
        : { arrangement: 'compact', iconSize: Math.round(size * 0.82) };
}

function getRowLayout(description, box) {
    const iconSize = Math.round(box.innerHeight * (description.reading ? 0.42 : 0.66));
    const badgeWidth = description.badgeIconId ? box.badgeSize : 0;
    const width = box.innerWidth - iconSize - box.padding - badgeWidth;
    const height = box.innerHeight;
    const text = fitText(description, {
        width,
        preferredHeight: height,
        maxHeight: height,
        fontSize: box.fontSize,
    });
    return { arrangement: 'row', iconSize, textWidth: width, ...text };
}

function getColumnLayout(description, box) {
    const preferredIconSize = Math.min(96, box.shortSide * (description.reading ? 0.19 : 0.32));
    const hasBar = description.level !== undefined && box.height >= 96;
    const barHeight = hasBar ? Math.round(clamp(box.shortSide * 0.035, 4, 10)) : 0;
    const maxHeight = box.innerHeight - 2 * barHeight;
    const text = fitText(description, {
        width: box.innerWidth,
        preferredHeight: maxHeight - ICON_GAP - Math.max(MIN_ICON_SIZE, preferredIconSize * 0.7),
        maxHeight: maxHeight - ICON_GAP - MIN_ICON_SIZE,
        fontSize: box.fontSize * Math.sqrt(box.span),
    });
    const labelLineCount = Math.max(1, text.labelLineCount);
    const freeHeight = maxHeight - ICON_GAP - getTextHeight({ ...text, labelLineCount });
    const iconSize = Math.floor(Math.min(Math.max(MIN_ICON_SIZE, preferredIconSize), freeHeight));
    return {
        arrangement: 'column',
        ...text,
        labelLineCount,
        barHeight,
        iconSize: iconSize >= 12 ? iconSize : 0,
    };
}

/** Returns the arrangement and the sizes with which `description` fits inside `box`. */
export function getTileLayout(description, box) {
    if (box.width >= 120 && box.height < 90) return getRowLayout(description, box);
    if (box.shortSide < MIN_LABELED_WIDTH) return getCompactLayout(description, box);
    return getColumnLayout(description, box);
}

/** Returns the frame of a wide reading's chart, beside the value or else above it. Null if neither has room. */
export function getChartFrame({ reading }, layout, box) {
    const height = box.height - 2;
    const labelTop = height - box.padding - layout.labelSize * layout.labelLineCount * LINE_HEIGHT;
    const sideWidth = box.innerWidth + box.padding - estimateReadingWidth(reading) * layout.stateSize;
    if (box.span === 1 && sideWidth >= box.width * 0.4) {
        return { width: sideWidth, height, lineTop: height * 0.28, lineBottom: labelTop };
    }
    const lineTop = box.padding + layout.iconSize;
    const lineBottom = labelTop - layout.stateSize * LINE_HEIGHT;
    return lineBottom - lineTop >= MIN_ICON_SIZE
        ? { width: box.width - 2, height, lineTop, lineBottom }
        : null;
}

export function hasDial(description, box) {
    return description.dial !== undefined && box.shortSide >= MIN_DIAL_TILE_SIZE;
}

/** Returns the frames of a dial tile's parts, relative to the tile. `steppers` is empty unless it has one setpoint. */
export function getDialLayout({ dial }, box) {
    const titleSize = Math.min(box.fontSize * 0.88, box.height * 0.085);
    const stepperSize = Math.round(clamp(box.shortSide * 0.16, TOUCH_TARGET_PX, 72));
    const hasSteppers = dial.setpoints.length === 1;
    const headerHeight = box.padding + titleSize * LINE_HEIGHT + box.shortSide * 0.05;
    const footerHeight = box.padding + (hasSteppers ? stepperSize : stepperSize / 2);
    const freeHeight = box.height - headerHeight - footerHeight;
    // The arc is open at the bottom, so it is shorter than its diameter.
    const arcHeightRatio = 0.88;
    const size = Math.min(box.width * 0.7, freeHeight / arcHeightRatio);
    const top = headerHeight + (freeHeight - size * arcHeightRatio) / 2;
    const createStepper = (direction) => ({
        direction,
        frame: {
            left: (box.width - stepperSize) / 2 + direction * stepperSize * 0.68,
            top: top + size * arcHeightRatio,
            width: stepperSize,
            height: stepperSize,
        },
    });
    return {
        titleSize,
        size,
        top,
        left: (box.width - size) / 2,
        steppers: hasSteppers ? [-1, 1].map(createStepper) : [],
    };
}
