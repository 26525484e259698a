/** Text follows the phone's text size up to this, which every layout has room for. */
export const MAX_TEXT_SCALE = 2;
