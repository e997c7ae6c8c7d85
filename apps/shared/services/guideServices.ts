import type { GuidePorts } from '../types';
import { createContentService, type ContentService } from './content.service';
import {
  createFavoritesService,
  type FavoritesService,
} from './favorites.service';
import {
  createLocationService,
  type LocationService,
} from './location.service';
import { createNoticesService, type NoticesService } from './notices.service';
import { createRiderService, type RiderService } from './rider.service';

export interface GuideServices {
  ports: GuidePorts;
  content: ContentService;
  favorites: FavoritesService;
  rider: RiderService;
  notices: NoticesService;
  location: LocationService;
}

/** Reads the device's stored state. Does not contact the content service. */
export async function createGuideServices(
  ports: GuidePorts,
): Promise<GuideServices> {
  const [content, favorites, rider, notices] = await Promise.all([
    createContentService(ports),
    createFavoritesService(ports),
    createRiderService(ports),
    createNoticesService(ports.files),
  ]);
  const location = createLocationService(ports);
  return { ports, content, favorites, rider, notices, location };
}
