/** Text follows the phone's text size up to this, which every layout has room for. */
export const MAX_TEXT_SCALE = 2;

/** A window is cramped when it holds no more text than one this wide does at the usual size. */
export const CRAMPED_WIDTH = 280;
