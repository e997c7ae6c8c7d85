export * from './content.service';
export * from './favorites.service';
export * from './guideServices';
export * from './httpContentSource';
export * from './location.service';
export * from './notices.service';
export * from './rider.service';
