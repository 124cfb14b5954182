import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import type { ComponentType, ReactElement } from 'react';
import { flushSync } from 'react-dom';

import { areaOf, useSession } from '@/stores/session';

import { launched } from './launch';
import { laterScreen } from './preload-screens.web';

interface RouteModule {
  default?: ComponentType;
  ErrorBoundary?: ComponentType;
}

/**
 * The web app comes in two downloads. metro.config.js empties the screens that the first leaves
 * out, and here they get a stand-in. Layouts' anchors are dropped, since a browser has its own
 * history to go back through.
 */
function routeAt(file: string): RouteModule {
  const route = ctx<RouteModule>(file);
  return { default: route.default ?? laterScreen(file), ErrorBoundary: route.ErrorBoundary };
}

const routes = Object.assign(routeAt, { keys: ctx.keys }) as typeof ctx;

/** Someone who is signed in starts in their area, which saves drawing the index only to leave it. */
function skipIndex(): void {
  const session = useSession.getState();
  if (session.user && location.pathname === '/') {
    history.replaceState(null, '', `/${areaOf(session)}`);
  }
}

function start(): void {
  skipIndex();
  const address = new URL(location.href);
  const App = (): ReactElement => <ExpoRoot context={routes} location={address} />;
  // A browser keeps compiled only what ran as the script loaded, so the first screen is drawn now.
  flushSync(() => registerRootComponent(App));
}

void launched.then(start);
