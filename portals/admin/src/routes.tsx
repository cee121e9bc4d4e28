import type { ComponentType } from 'react';
import { createBrowserRouter, type RouteObject } from 'react-router';
import { LoadingState } from './components/LoadingState';
import { NotFoundPage } from './layout/NotFoundPage';
import { RouteErrorPage } from './layout/RouteErrorPage';
import { SessionGuard } from './layout/SessionGuard';
import { SignOutPage } from './layout/SignOutPage';

function createLazyRoute(path: string, loadPage: () => Promise<ComponentType>): RouteObject {
  return { path, lazy: { Component: loadPage }, ErrorBoundary: RouteErrorPage };
}

const publicRoutes = [
  createLazyRoute('sign-in', async () => (await import('./pages/sign-in/SignInPage')).SignInPage),
  createLazyRoute(
    'reset-password',
    async () => (await import('./pages/sign-in/ResetPasswordPage')).ResetPasswordPage,
  ),
  createLazyRoute(
    'set-password',
    async () => (await import('./pages/sign-in/SetPasswordPage')).SetPasswordPage,
  ),
  { path: 'sign-out', Component: SignOutPage },
];

const editorRoutes = [
  createLazyRoute('', async () => (await import('./pages/overview/OverviewPage')).OverviewPage),
  createLazyRoute('venues', async () => (await import('./pages/venues/VenuesPage')).VenuesPage),
  createLazyRoute('venues/:id', async () => (await import('./pages/venues/VenuePage')).VenuePage),
  createLazyRoute('offers', async () => (await import('./pages/offers/OffersPage')).OffersPage),
  createLazyRoute('offers/:id', async () => (await import('./pages/offers/OfferPage')).OfferPage),
  createLazyRoute('trails', async () => (await import('./pages/trails/TrailsPage')).TrailsPage),
  createLazyRoute('trails/:id', async () => (await import('./pages/trails/TrailPage')).TrailPage),
  createLazyRoute('hunts', async () => (await import('./pages/hunts/HuntsPage')).HuntsPage),
  createLazyRoute('hunts/:id', async () => (await import('./pages/hunts/HuntPage')).HuntPage),
  createLazyRoute('import', async () => (await import('./pages/import/ImportPage')).ImportPage),
  createLazyRoute('history', async () => (await import('./pages/history/HistoryPage')).HistoryPage),
  createLazyRoute('editors', async () => (await import('./pages/editors/EditorsPage')).EditorsPage),
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [
    {
      HydrateFallback: LoadingState,
      ErrorBoundary: RouteErrorPage,
      children: [...publicRoutes, { Component: SessionGuard, children: editorRoutes }],
    },
  ],
  { basename: '/admin' },
);
