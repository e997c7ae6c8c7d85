import { createContext } from 'react';
import type { GuideServices } from '../services';

export const ServicesContext = createContext<GuideServices | null>(null);
