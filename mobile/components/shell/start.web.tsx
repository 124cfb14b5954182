import '@expo/metro-runtime';
import '@/lib/fonts';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import type { ComponentType } from 'react';

import { homeOf, savedArea } from '@/stores/session';

import { keepCompiledCode } from './keep-compiled-code.web';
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

void savedArea().then((area) => {
  // Spares drawing the index only to leave it.
  if (area && location.pathname === '/') history.replaceState(null, '', homeOf(area));
  const address = new URL(location.href);
  registerRootComponent(() => <ExpoRoot context={routes} location={address} />);
});
keepCompiledCode();
