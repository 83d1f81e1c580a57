import { createNavigationContainerRef } from '@react-navigation/native';
import type { Routes } from './routes';

/** Navigates from outside a screen, as for a tapped notification. */
export const navigationRef = createNavigationContainerRef<Routes>();
