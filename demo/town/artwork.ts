import { artworkFile } from '@home-delivery/backend/services/vocabulary/artwork';

export const DEMO_ART_PREFIX = '/demo/art/';

/** The town's stores send these as their own pictures. */
export const artworkUrl = (art: string) => DEMO_ART_PREFIX + artworkFile(art);
