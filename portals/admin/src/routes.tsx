import type { ComponentType } from 'react';
import { createBrowserRouter, type RouteObject } from 'react-router';
import { cityQuery } from './api/city';
import { queryClient } from './api/queryClient';
import { sessionQuery } from './api/session';
import { LoadingState } from './components/LoadingState';
import { NotFoundPage } from './layout/NotFoundPage';
import { RouteErrorPage } from './layout/RouteErrorPage';
import { SessionGuard } from './layout/SessionGuard';
import { SignOutPage } from './layout/SignOutPage';

type PageLoader = () => Promise<ComponentType>;

function createLazyRoute(path: string, loadPage: PageLoader): RouteObject {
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

const EDITOR_PAGE_LOADERS: Record<string, PageLoader> = {
  '': async () => (await import('./pages/overview/OverviewPage')).OverviewPage,
  venues: async () => (await import('./pages/venues/VenuesPage')).VenuesPage,
  'venues/:id': async () => (await import('./pages/venues/VenuePage')).VenuePage,
  offers: async () => (await import('./pages/offers/OffersPage')).OffersPage,
  'offers/:id': async () => (await import('./pages/offers/OfferPage')).OfferPage,
  trails: async () => (await import('./pages/trails/TrailsPage')).TrailsPage,
  'trails/:id': async () => (await import('./pages/trails/TrailPage')).TrailPage,
  hunts: async () => (await import('./pages/hunts/HuntsPage')).HuntsPage,
  'hunts/:id': async () => (await import('./pages/hunts/HuntPage')).HuntPage,
  import: async () => (await import('./pages/import/ImportPage')).ImportPage,
  history: async () => (await import('./pages/history/HistoryPage')).HistoryPage,
  editors: async () => (await import('./pages/editors/EditorsPage')).EditorsPage,
};

const editorRoutes = [
  ...Object.entries(EDITOR_PAGE_LOADERS).map(([path, loadPage]) => createLazyRoute(path, loadPage)),
  { path: '*', Component: NotFoundPage },
];

/** A page that fails to preload reports its error when it is opened. */
export async function preloadEditorPages(): Promise<void> {
  await Promise.allSettled(Object.values(EDITOR_PAGE_LOADERS).map((loadPage) => loadPage()));
}

/** Starts the requests that every editor page waits for, while the page's code loads. */
function prefetchShellData(): null {
  void queryClient.prefetchQuery(sessionQuery);
  void queryClient.prefetchQuery(cityQuery);
  return null;
}

export const router = createBrowserRouter(
  [
    {
      HydrateFallback: LoadingState,
      ErrorBoundary: RouteErrorPage,
      children: [
        ...publicRoutes,
        {
          Component: SessionGuard,
          loader: prefetchShellData,
          shouldRevalidate: () => false,
          children: editorRoutes,
        },
      ],
    },
  ],
  { basename: '/admin' },
);
